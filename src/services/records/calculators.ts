import * as v from 'valibot';

import { GRADE_UNITS, MAX_GRADE, MIN_BRANCH_ANGLE, STATION_COUNTS, WELD_COUNTS } from '../calc';
import { SCHEDULES } from '../catalog';
import { formerPart, toStackedEnds } from './cutEnds';
import { gainedDefaults, wholeFormat, type Format } from './format';
import type { PipeChoice } from './pipe';
import { angle, between, blank, inches, part, size, stack } from './shapes';

export const CUT_MODES = ['length', 'spool', 'elbow', 'miter', 'branch'] as const;

export const SIMPLE_MODES = ['single', 'rack', 'jump'] as const;

/** The inputs for the spread before each line of a rack, from the second on, where it has its own. */
export const SPREADS = [
  'spread2',
  'spread3',
  'spread4',
  'spread5',
  'spread6',
  'spread7',
  'spread8',
] as const;

const length = blank(inches);
const stations = v.optional(v.picklist(STATION_COUNTS), 16);

const no = v.optional(v.boolean(), false);
/** The part at each end of an offset, where that is not the elbow. */
const ends = { endA: blank(part), endB: blank(part) };

const calculator = <
  const Tab extends string,
  Inputs extends v.ObjectEntries,
  Extras extends v.ObjectEntries,
>(
  tab: Tab,
  inputs: Inputs,
  extras: Extras,
  ...migrations: Format<unknown>['migrations']
) =>
  wholeFormat(
    v.object({
      tab: v.literal(tab),
      inputs: v.object(inputs),
      /** The inputs that were typed in feet. */
      feet: v.optional(v.array(v.string()), []),
      angleDeg: angle,
      angleMode: v.optional(v.picklist(['stock', 'custom', 'run']), 'stock'),
      /** The Custom field as last typed. It is kept while a chip is picked. */
      angleText: blank(v.string()),
      gradeMode: blank(v.picklist(['drop', 'grade', 'run'])),
      gradeUnit: blank(v.picklist(GRADE_UNITS)),
      updatedAt: blank(v.string()),
      ...extras,
    }),
    ...migrations,
  );

/** Each calculator's stored inputs. Validation, Reset and saving all work from this table. */
export const CALCULATORS = {
  rolling: calculator('rolling', { set: length, roll: length, run: length }, ends, gainedDefaults),
  // A spread is only ever version 1's, on its way to `rack`.
  simple: calculator(
    'simple',
    { offset: length, spread: length, run: length },
    { ...ends, simpleMode: v.optional(v.picklist(SIMPLE_MODES), 'single') },
    gainedDefaults,
  ),
  rack: calculator(
    'rack',
    {
      offset: length,
      spread: length,
      run: length,
      leadIn: length,
      leadOut: length,
      ...v.entriesFromList(SPREADS, length),
    },
    {
      count: v.optional(v.pipe(between(2, SPREADS.length + 1), v.integer()), 3),
      /** Of the lines after the first, null where one is the shared pipe too. */
      sizes: v.optional(v.array(v.nullable(size)), []),
    },
  ),
  jump: calculator('jump', { height: length, width: length, clearance: length }, { round: no }),
  grade: calculator(
    'grade',
    {
      run: length,
      grade: blank(between(0, MAX_GRADE)),
      drop: length,
      spacing: length,
      startHeight: length,
    },
    {},
  ),
  cut: calculator(
    'cut',
    { travel: length, takeoutA: length, takeoutB: length },
    {
      cutMode: v.optional(v.picklist(CUT_MODES), 'length'),
      travelFrom: blank(v.picklist(['rolling', 'simple'])),
      /** The parts at each end. A typed takeout has none, and is among the inputs. */
      endA: blank(stack),
      endB: blank(stack),
      formerA: formerPart,
      formerB: formerPart,
    },
    toStackedEnds,
  ),
  elbow: calculator(
    'elbow',
    {},
    {
      /** The offset that its angle was carried over from. */
      angleFrom: blank(
        v.object({
          tab: v.picklist(['rolling', 'simple', 'rack', 'jump']),
          backToBack: v.boolean(),
        }),
      ),
    },
    gainedDefaults,
  ),
  miter: calculator(
    'miter',
    { radius: length, length, od: length },
    { welds: v.optional(v.picklist(WELD_COUNTS), 1), stations, tube: no },
    gainedDefaults,
  ),
  branch: calculator(
    'branch',
    { wall: length, length, od: length, branchOd: length },
    {
      branchSize: blank(size),
      schedule: v.optional(v.picklist([...SCHEDULES, 'measured']), 'STD'),
      laidOutOn: v.optional(v.picklist(['inside', 'outside']), 'inside'),
      stations,
      tube: no,
      /** The pipe that the wall was measured on. */
      wallFor: blank(v.string()),
    },
    gainedDefaults,
  ),
  tape: calculator('tape', { tape: length }, {}),
};

export type CalculatorName = keyof typeof CALCULATORS;
export type CalculatorStates = {
  [Name in CalculatorName]: ReturnType<(typeof CALCULATORS)[Name]['read']>;
};
export type CalculatorPatch<Name extends CalculatorName> = Partial<
  Omit<CalculatorStates[Name], 'inputs'>
> & {
  inputs?: Partial<CalculatorStates[Name]['inputs']>;
};

export const CALCULATOR_NAMES = Object.keys(CALCULATORS) as CalculatorName[];

/** What a calculator's record holds that is no part of its calculation. */
export const BOOKKEEPING = ['updatedAt', 'cutMode', 'simpleMode', 'angleFrom'];

/** A calculator that has no record: never edited, or reset. */
export const freshCalculator = <Name extends CalculatorName>(tab: Name, angleDeg: number) =>
  CALCULATORS[tab].read(
    {
      tab,
      inputs: {},
      angleDeg: tab === 'branch' && angleDeg < MIN_BRANCH_ANGLE ? 90 : angleDeg,
    },
    () => {},
  ) as CalculatorStates[Name];

export const wallKey = (
  { tube, branchSize, inputs }: CalculatorStates['branch'],
  { family }: PipeChoice,
) => (tube ? `${inputs.branchOd}` : `${family} ${branchSize}`);
