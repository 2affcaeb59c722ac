import * as v from 'valibot';

import { MAX_FITTINGS, NINETIES } from '../catalog';
import { COPY_STATES, countCopies, EMPTY_LIST, MAX_PIECES } from '../cutlist';
import {
  CALCULATOR_NAMES,
  CALCULATORS,
  type CalculatorName,
  type CalculatorStates,
} from './calculators';
import { angle, blank, family, gap, inches, joint, name, pipe, serial, size } from './shapes';

/** The storage format that this release writes. docs/storage.md describes it. */
const VERSION = 1;

export const TABS = ['rolling', 'simple', 'grade', 'cut', 'reference'] as const;
export type TabName = (typeof TABS)[number];

/** One bad setting falls back alone, and leaves the others as they were. */
const settings = v.object({
  id: v.fallback(v.literal('singleton'), 'singleton'),
  decimals: v.fallback(v.picklist([2, 3]), 2),
  lengths: v.fallback(v.picklist(['inches', 'feet', 'mm']), 'inches'),
  haptics: v.fallback(v.boolean(), true),
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  hand: v.fallback(v.picklist(['right', 'left']), 'right'),
  keepAwake: v.fallback(v.boolean(), false),
  /** Until it is picked, the paper goes with the lengths: Letter for inches, A4 for millimeters. */
  paper: v.fallback(v.nullable(v.picklist(['letter', 'a4'])), null),
  defaultAngleDeg: v.fallback(angle, 45),
  lastTab: v.fallback(v.picklist(TABS), 'rolling'),
});

const pipeChoice = v.object({
  family: v.optional(family, 'butt-weld'),
  size: blank(size),
  ninety: v.optional(v.picklist(NINETIES), 'LR90'),
  rootGap: v.optional(gap, 0),
  socketGap: v.optional(v.picklist([1 / 16, 1 / 8]), 1 / 16),
});

const myFitting = v.object({
  id: serial,
  name,
  takeout: inches,
  joint,
  standsIn: v.array(v.string()),
});

const fittings = v.object({ items: v.pipe(v.array(myFitting), v.maxLength(MAX_FITTINGS)) });

const piece = v.object({
  number: serial,
  name,
  length: inches,
  pipe: v.nullable(pipe),
  ends: v.string(),
  equation: v.string(),
  copies: v.pipe(v.array(v.picklist(COPY_STATES)), v.minLength(1)),
});

const cutlist = v.pipe(
  v.object({
    nextNumber: serial,
    pieces: v.array(piece),
    stock: v.record(v.string(), v.object({ stick: inches, kerf: gap })),
    planned: v.array(v.string()),
  }),
  v.check(({ pieces }) => countCopies(pieces) <= MAX_PIECES),
  // A number given out twice would let one piece replace another.
  v.check(({ pieces, nextNumber }) =>
    pieces.every(({ number }, i) => number < (pieces[i + 1]?.number ?? nextNumber)),
  ),
);

const SHARED = { settings, pipe: pipeChoice, fittings, cutlist };
const SCHEMAS = { ...SHARED, ...CALCULATORS };

/** Everything that is stored. A calculator is null until its first edit, and again after Reset. */
export type Records = { [Name in keyof typeof SHARED]: v.InferOutput<(typeof SHARED)[Name]> } & {
  [Name in CalculatorName]: CalculatorStates[Name] | null;
};
export type RecordName = keyof Records;
export type Settings = Records['settings'];
export type PipeChoice = Records['pipe'];

export const RECORD_NAMES = Object.keys(SCHEMAS) as RecordName[];

/** What the user built up. It is saved at once, and never written over when it could not be read. */
const KEPT = ['fittings', 'cutlist'] as const;
export type KeptName = (typeof KEPT)[number];
export const isKept = (record: RecordName): record is KeptName =>
  KEPT.some((kept) => kept === record);

/** The records that "Clear all saved numbers" empties. */
export const NO_NUMBERS = {
  ...(Object.fromEntries(CALCULATOR_NAMES.map((tab) => [tab, null])) as Record<
    CalculatorName,
    null
  >),
  pipe: v.parse(pipeChoice, {}),
};

export const FRESH_RECORDS: Records = {
  ...NO_NUMBERS,
  settings: v.parse(settings, {}),
  fittings: { items: [] },
  cutlist: EMPTY_LIST,
};

export const storageKey = (record: RecordName) =>
  record in CALCULATORS ? `tab:${record}` : record;

export const encode = (value: object) => JSON.stringify({ version: VERSION, ...value });

const stamp = v.object({ version: v.optional(serial, 1) });

export function decode(
  record: RecordName,
  text: string,
): Records[RecordName] | 'corrupt' | 'newer' {
  try {
    const json: unknown = JSON.parse(text);
    return v.parse(stamp, json).version > VERSION
      ? 'newer'
      : v.parse(SCHEMAS[record], json, { abortEarly: true });
  } catch {
    return 'corrupt';
  }
}
