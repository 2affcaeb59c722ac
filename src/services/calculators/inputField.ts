import { lengthScale, type LengthKind } from '../calc';
import type { CalculatorName, CalculatorPatch, CalculatorStates } from '../records';
import { calculatorOf, patched, type Field } from '../store';

interface Options<Name extends CalculatorName> extends Partial<Field> {
  kind?: LengthKind;
  /** The part of the record that says where the value came from. Typing clears it. */
  origin?: keyof CalculatorStates[Name];
}

/** The keypad field for one of a calculator's stored inputs. */
export function inputField<Name extends CalculatorName>(
  tab: Name,
  input: keyof CalculatorStates[Name]['inputs'] & string,
  label: string,
  { kind, origin, ...rest }: Options<Name> = {},
): Field {
  return {
    id: `${tab}.${input}`,
    label,
    tab,
    scale: ({ settings }) => lengthScale(settings, kind),
    read(state) {
      const { inputs, feet } = calculatorOf(state, tab);
      const value = (inputs as Record<string, number | null>)[input] ?? null;
      return value === null ? null : { value, feet: feet.includes(input) };
    },
    write(state, measure) {
      const others = calculatorOf(state, tab).feet.filter((other) => other !== input);
      return patched(state, tab, {
        inputs: { [input]: measure?.value ?? null },
        feet: measure?.feet ? [...others, input] : others,
        ...(origin && { [origin]: null }),
      } as CalculatorPatch<Name>);
    },
    ...rest,
  };
}
