import { EMPTY_LIST } from '../cutlist';
import {
  CALCULATOR_NAMES,
  CALCULATORS,
  type CalculatorName,
  type CalculatorStates,
} from './calculators';
import { regainedEnd } from './cutEnds';
import { CUT_LIST } from './cutlist';
import { FITTINGS } from './fittings';
import type { Format } from './format';
import { NO_PIPE, PIPE } from './pipe';
import { RECENT } from './recent';
import { FIRST_SETTINGS, SETTINGS } from './settings';

export * from './calculators';
export { decode, encode, versionOf } from './format';
export { NO_PIPE, type PipeChoice } from './pipe';
export type { Calculation, RecentItem } from './recent';
export * from './setAside';
export { TABS, withSettings, type Settings, type TabName } from './settings';

const SHARED = {
  settings: SETTINGS,
  pipe: PIPE,
  fittings: FITTINGS,
  cutlist: CUT_LIST,
  recent: RECENT,
};
const FORMATS = { ...SHARED, ...CALCULATORS };

/** Everything that is stored. A calculator is null until its first edit, and again after Reset. */
export type Records = {
  [Name in keyof typeof SHARED]: ReturnType<(typeof SHARED)[Name]['read']>;
} & {
  [Name in CalculatorName]: CalculatorStates[Name] | null;
};
export type RecordName = keyof Records;

export const RECORD_NAMES = Object.keys(FORMATS) as RecordName[];

export const formatOf = (record: RecordName): Format<object> => FORMATS[record];

export const storageKey = (record: RecordName) =>
  record in CALCULATORS ? `tab:${record}` : record;

/** What the user built up. It is saved at once, and never written over when it could not be read. */
export const KEPT_TITLE = { fittings: 'My fittings', cutlist: 'The cut list', recent: 'Recent' };
export type KeptName = keyof typeof KEPT_TITLE;
export const isKept = (record: string): record is KeptName => Object.hasOwn(KEPT_TITLE, record);

/** The records that "Clear all saved numbers" empties. */
export const NO_NUMBERS = {
  ...(Object.fromEntries(CALCULATOR_NAMES.map((tab) => [tab, null])) as Record<
    CalculatorName,
    null
  >),
  pipe: NO_PIPE,
  recent: { items: [] },
};

export const FRESH_RECORDS: Records = {
  ...NO_NUMBERS,
  settings: FIRST_SETTINGS,
  fittings: { items: [], nextId: 1 },
  cutlist: EMPTY_LIST,
};

/** What is left of a migration once every record is in, because it needs more than one of them. */
export function finishMigrations({ cut, pipe, fittings }: Records): Partial<Records> {
  if (!cut?.formerA && !cut?.formerB) return {};
  const { formerA, formerB, ...rest } = cut;
  const setting = { pipe, saved: fittings.items };
  return {
    cut: {
      ...rest,
      endA: regainedEnd(cut.endA, formerA, setting),
      endB: regainedEnd(cut.endB, formerB, setting),
    },
  };
}
