import { useAppStates, useAppStore } from '../contexts/StoreContext';
import type { CalculatorName, CalculatorPatch } from '../services/records';
import { calculatorOf } from '../services/store';

/** What is chosen on a calculator, and a way to change it. It leaves out the lengths, so no key re-runs its caller. */
export function useCalculator<Name extends CalculatorName>(tab: Name) {
  const store = useAppStore();
  const choices = useAppStates((state) => {
    const { inputs, feet, updatedAt, ...chosen } = calculatorOf(state, tab);
    return chosen;
  });
  return { choices, edit: (patch: CalculatorPatch<Name>) => store.edit(tab, patch) };
}
