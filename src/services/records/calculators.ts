import * as v from 'valibot';

import { GRADE_UNITS, MAX_GRADE, MIN_BRANCH_ANGLE, STATION_COUNTS, WELD_COUNTS } from '../calc';
import { SCHEDULES } from '../catalog';
import { formerPart, toStackedEnds } from './cutEnds';
import { wholeFormat, type Format } from './format';
import { angle, between, blank, inches, size, stack } from './shapes';

export const CUT_MODES = ['length', 'spool', 'elbow', 'miter', 'branch'] as const;

const length = blank(inches);
const stations = v.optional(v.picklist(STATION_COUNTS), 16);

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
  rolling: calculator('rolling', { set: length, roll: length, run: length }, {}),
  simple: calculator('simple', { offset: length, spread: length, run: length }, {}),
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
  elbow: calculator('elbow', {}, {}),
  miter: calculator(
    'miter',
    { radius: length },
    { welds: v.optional(v.picklist(WELD_COUNTS), 1), stations },
  ),
  branch: calculator(
    'branch',
    { wall: length },
    {
      branchSize: blank(size),
      schedule: v.optional(v.picklist([...SCHEDULES, 'measured']), 'STD'),
      laidOutOn: v.optional(v.picklist(['inside', 'outside']), 'inside'),
      stations,
    },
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
