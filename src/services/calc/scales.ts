import { formatDecimal, formatFine, formatInches, formatLength } from './format';
import {
  flipRatio,
  formatGrade,
  fromPercent,
  MAX_GRADE,
  MAX_RATIO,
  toPercent,
  type GradeUnit,
} from './grade';
import { MAX_TEXT, parseLength, parseNumber } from './parse';
import { andThen, invalid, ok, type Result } from './result';
import { MAX_INCHES, MM_PER_INCH, type Display, type Measure } from './units';

/** What a keypad field holds: how its text is read, nudged and written back. */
export interface Scale {
  /** Whether the keypad offers feet and fractions. */
  fractions: boolean;
  /** One nudge and the range that nudges stop at, in the typed unit. */
  nudge: { step: number; label: string; min: number; max: number };
  toTyped(stored: number): number;
  toStored(typed: number): number;
  read(text: string): Result<Measure>;
  /** The value in its two forms, the large one first. */
  show(measure: Measure, display: Display): [string, string];
}

/** The largest gap or kerf, in inches. */
export const MAX_GAP = 1;

const same = (value: number) => value;

const INCHES: Scale = {
  fractions: true,
  nudge: { step: 1 / 16, label: '1/16', min: 0, max: MAX_INCHES },
  toTyped: same,
  toStored: same,
  read: (text) => parseLength(text, 'inches'),
  show: ({ value, feet }, display) => [
    formatLength(value, feet ? { lengths: 'feet' } : display),
    formatDecimal(value, display.decimals),
  ],
};

const MILLIMETERS: Scale = {
  fractions: false,
  nudge: { step: 1, label: '1 mm', min: 0, max: MAX_INCHES * MM_PER_INCH },
  toTyped: (inches) => inches * MM_PER_INCH,
  toStored: (mm) => mm / MM_PER_INCH,
  read: (text) => parseLength(text, 'mm'),
  show: ({ value }, display) => [formatFine(value, display), formatInches(value)],
};

const fine = (scale: Scale): Scale => ({
  ...scale,
  show: ({ value }, display) => [formatFine(value, display), formatDecimal(value, 3)],
});

const narrow = (scale: Scale, limit: string): Scale => ({
  ...fine(scale),
  nudge: { ...scale.nudge, max: scale.toTyped(MAX_GAP) },
  read: (text) =>
    andThen(scale.read(text), (gap) =>
      gap.value > MAX_GAP ? invalid(`Must be at most ${limit}`) : ok(gap),
    ),
});

const LENGTH_SCALES = {
  tape: { inches: INCHES, mm: MILLIMETERS },
  wall: { inches: fine(INCHES), mm: fine(MILLIMETERS) },
  gap: { inches: narrow(INCHES, '1″'), mm: narrow(MILLIMETERS, '25.4 mm') },
};

/** A `tape` length shows in sixteenths. A `wall`, or a `gap` such as a kerf, shows exactly. */
export const lengthScale = ({ lengths }: Display, kind: keyof typeof LENGTH_SCALES = 'tape') =>
  LENGTH_SCALES[kind][lengths === 'mm' ? 'mm' : 'inches'];

const GRADE_MARKS: [GradeUnit, RegExp][] = [
  ['percent', /%\s*$/],
  ['ratio', /^\s*1\s*(?::|in(?=\s+\d))/i],
  ['inPerFt', /(?:in\.?|["″”])?\s*(?:\/|per)\s*(?:ft\.?|foot)\s*$/i],
];

/** Reads a grade into inches per foot. A unit written in the text wins over the field's own. */
function parseGrade(text: string, bareUnit: GradeUnit): Result<Measure> {
  if (text.length > MAX_TEXT) return invalid('Not a valid grade');
  const [unit, mark] = GRADE_MARKS.find(([, pattern]) => pattern.test(text)) ?? [bareUnit, ''];
  const number = parseNumber(text.replace(mark, ''));
  if (number.status === 'invalid') return invalid('Not a valid grade');
  return andThen(number, (typed) => {
    const value = GRADE_SCALES[unit].toStored(typed);
    if (value <= MAX_GRADE) return ok({ value, feet: false });
    return invalid('Grade must be at most 100%', 'That is 12 in/ft, or 1:1');
  });
}

const gradeScale = (unit: GradeUnit, entry: Omit<Scale, 'read' | 'show'>): Scale => ({
  ...entry,
  read: (text) => parseGrade(text, unit),
  show: ({ value }) => [
    formatGrade(value, unit),
    formatGrade(value, unit === 'percent' ? 'inPerFt' : 'percent'),
  ],
});

/** A grade is stored in inches per foot, whichever unit it is typed in. */
export const GRADE_SCALES: Record<GradeUnit, Scale> = {
  inPerFt: gradeScale('inPerFt', { ...INCHES, nudge: { ...INCHES.nudge, max: MAX_GRADE } }),
  percent: gradeScale('percent', {
    fractions: false,
    nudge: { step: 0.1, label: '0.1%', min: 0, max: 100 },
    toTyped: toPercent,
    toStored: fromPercent,
  }),
  ratio: gradeScale('ratio', {
    fractions: false,
    nudge: { step: 1, label: '1', min: 1, max: MAX_RATIO },
    toTyped: flipRatio,
    toStored: flipRatio,
  }),
};
