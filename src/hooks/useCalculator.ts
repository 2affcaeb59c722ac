import { useKeypadState } from '../contexts/KeypadContext';
import { useAppState, useAppStore } from '../contexts/StoreContext';
import { incomplete, lengthScale, type Result } from '../services/calc';
import {
  freshCalculator,
  type CalculatorName,
  type CalculatorPatch,
  type CalculatorStates,
  type Field,
} from '../services/store';
import { useDisplay } from './useDisplay';

export function useCalculatorState<Name extends CalculatorName>(tab: Name): CalculatorStates[Name] {
  const stored = useAppState((state) => state[tab]) as CalculatorStates[Name] | null;
  const defaultAngleDeg = useAppState((state) => state.settings.defaultAngleDeg);
  return stored ?? freshCalculator(tab, defaultAngleDeg);
}

/** One calculator's stored inputs, a way to change them, and keypad fields over them. */
export function useCalculator<Name extends CalculatorName>(tab: Name) {
  const store = useAppStore();
  const display = useDisplay();
  const state = useCalculatorState(tab);
  const edit = (patch: CalculatorPatch<Name>) => store.edit(tab, patch);

  /** `origin` names the part of the state that says where the value came from; typing clears it. */
  const field = (
    id: keyof CalculatorStates[Name]['inputs'] & string,
    label: string,
    origin?: keyof CalculatorStates[Name],
  ): Field => {
    const value = (state.inputs as Record<string, number | null>)[id] ?? null;
    const inFeet = state.feet.includes(id);
    const put = (next: number | null, feet: boolean, from: unknown) =>
      edit({
        inputs: { [id]: next },
        feet: [...state.feet.filter((other) => other !== id), ...(feet ? [id] : [])],
        ...(origin && { [origin]: from }),
      } as CalculatorPatch<Name>);
    return {
      id,
      label,
      scale: lengthScale(display),
      measure: value === null ? null : { value, feet: inFeet },
      onChange: (measure) => put(measure?.value ?? null, measure?.feet ?? false, null),
      restore: () => put(value, inFeet, origin && state[origin]),
    };
  };

  return { state, edit, field, display };
}

/** Withholds a result while an entry is invalid, so that an old answer never stands beside it. */
export function useLive<T>(result: Result<T>): Result<T> {
  return useKeypadState((state) => state.problem !== null) ? incomplete : result;
}
