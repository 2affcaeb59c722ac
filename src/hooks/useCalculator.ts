import { useAppStates, useAppStore } from '../contexts/StoreContext';
import type { CalculatorName, CalculatorPatch, CalculatorStates } from '../services/records';
import { calculatorOf } from '../services/store';

/** The named choices of a calculator, and a way to change any. Nothing else of it re-runs the caller. */
export function useCalculator<
  Name extends CalculatorName,
  Choice extends keyof CalculatorStates[Name] = never,
>(tab: Name, ...names: Choice[]) {
  const store = useAppStore();
  const choices = useAppStates((state) =>
    Object.fromEntries(names.map((name) => [name, calculatorOf(state, tab)[name]])),
  ) as Pick<CalculatorStates[Name], Choice>;
  return { choices, edit: (patch: CalculatorPatch<Name>) => store.edit(tab, patch) };
}
