import { formatDecimal, formatFine, formatInches, formatLength } from './format';
import { bareUnitOf, readLength, withinLengthLimit } from './parse';
import { remembered } from './remembered';
import { invalid, ok, type Result } from './result';
import { HAIR, MAX_INCHES, MM_PER_INCH, type Display, type Measure } from './units';

/**
 * A `tape` length shows in sixteenths, and so does a `distance` between two readings, which may be
 * taken in either order. A `wall`, or a `gap` such as a kerf, shows exactly.
 */
export type LengthKind = 'tape' | 'distance' | 'wall' | 'gap';

/** What a keypad field holds: how its text is read, nudged and written back. */
export interface Scale {
  kind: LengthKind | 'grade';
  /** Whether the keypad offers feet and fractions. */
  fractions: boolean;
  /** One nudge and the range that nudges stop at, in the typed unit. */
  nudge: { step: number; label: string; min: number; max: number };
  toTyped(stored: number): number;
  toStored(typed: number): number;
  /** Reads one term of a sum, from pasted text or else `keyed` in. */
  read(text: string, keyed?: boolean): Result<Measure>;
  /** Refuses a total that the field cannot hold. */
  accept(total: Measure): Result<Measure>;
  /** The value in its two forms, the large one first. */
  show(measure: Measure): [string, string];
}

/** The largest gap or kerf, in inches. */
export const MAX_GAP = 1;

function buildScale(display: Display, kind: LengthKind): Scale {
  const metric = display.lengths === 'mm';
  const bareUnit = bareUnitOf(display);
  const perInch = metric ? MM_PER_INCH : 1;
  const fine = kind === 'wall' || kind === 'gap';
  return {
    kind,
    fractions: !metric,
    nudge: {
      ...(metric ? { step: 1, label: '1 mm' } : { step: 1 / 16, label: '1/16' }),
      min: 0,
      max: (kind === 'gap' ? MAX_GAP : MAX_INCHES) * perInch,
    },
    toTyped: (inches) => inches * perInch,
    toStored: (typed) => typed / perInch,
    read: (text, keyed) => readLength(text, { bareUnit, fine, keyed }),

    accept({ value, feet }) {
      const size = Math.abs(value);
      if (value < 0 && kind !== 'distance')
        return invalid('The total is below zero', 'Put the longer length first');
      if (kind !== 'gap') return withinLengthLimit({ value: size, feet }, bareUnit);
      return size <= MAX_GAP + HAIR
        ? ok({ value: Math.min(size, MAX_GAP), feet })
        : invalid(`Must be at most ${formatFine(MAX_GAP, display)}`);
    },

    show({ value, feet }) {
      if (fine) return [formatFine(value, display), formatDecimal(value, 3)];
      if (metric) return [formatFine(value, display), formatInches(value)];
      return [
        formatLength(value, feet ? { lengths: 'feet' } : display),
        formatDecimal(value, display.decimals),
      ];
    },
  };
}

const built = remembered((_display: Display): Partial<Record<LengthKind, Scale>> => ({}));

/** The same object each time, so that what has been read on it is not read again. */
export const lengthScale = (display: Display, kind: LengthKind = 'tape') =>
  (built(display)[kind] ??= buildScale(display, kind));
