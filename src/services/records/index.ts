import type { CutList } from '../cutlist';
import type { Spool } from '../spool';
import {
  CALCULATOR_NAMES,
  CALCULATORS,
  type CalculatorName,
  type CalculatorStates,
} from './calculators';
import { CUT_LIST } from './cutlist';
import { FITTINGS } from './fittings';
import type { Format } from './format';
import { NO_PIPE, PIPE } from './pipe';
import { RECENT } from './recent';
import { FIRST_SETTINGS, SETTINGS } from './settings';
import { SPOOL } from './spool';

export * from './calculators';
export { finishMigrations } from './acrossRecords';
export { decode, encode, versionOf } from './format';
export { NO_PIPE, type PipeChoice } from './pipe';
export type { Calculation, RecentItem } from './recent';
export * from './setAside';
export { TABS, withSettings, type Settings, type TabName } from './settings';

const SHARED = { settings: SETTINGS, pipe: PIPE, fittings: FITTINGS, recent: RECENT };

/** Kinds of record that there can be many of. The first of a kind has its bare name, and the others are numbered. */
const DOCUMENTS = { cutlist: CUT_LIST, spool: SPOOL };
export type DocumentKind = keyof typeof DOCUMENTS;
export type DocumentName<Kind extends DocumentKind = DocumentKind> = Kind | `${Kind}:${number}`;
export type ListName = DocumentName<'cutlist'>;
export type SpoolName = DocumentName<'spool'>;

export const documentName = <Kind extends DocumentKind>(
  kind: Kind,
  number: number,
): DocumentName<Kind> => (number === 1 ? kind : `${kind}:${number}`);

export const numberOf = (name: DocumentName) => Number(name.split(':')[1] ?? 1);

const FORMATS = { ...SHARED, ...CALCULATORS, ...DOCUMENTS };

/** Everything that is stored. A calculator is null until its first edit, and again after Reset. */
export type Records = {
  [Name in keyof typeof SHARED]: ReturnType<(typeof SHARED)[Name]['read']>;
} & {
  [Name in CalculatorName]: CalculatorStates[Name] | null;
} & Partial<Record<ListName, CutList | null> & Record<SpoolName, Spool | null>>;
export type RecordName = keyof Records;

/** The records that there is just one of. */
export const SINGLE_RECORDS = Object.keys({ ...SHARED, ...CALCULATORS }) as RecordName[];

export const kindOf = (record: string) => record.replace(/:\d+$/, '') as keyof typeof FORMATS;

export const isDocument = (key: string): key is DocumentName =>
  Object.hasOwn(DOCUMENTS, kindOf(key));

export const formatOf = (record: RecordName): Format<object> => FORMATS[kindOf(record)];

export const storageKey = (record: RecordName) =>
  record in CALCULATORS ? `tab:${record}` : record;

const KEPT_TITLE = {
  fittings: 'My fittings',
  cutlist: 'The cut list',
  spool: 'The spool',
  recent: 'Recent',
};

/** What the user built up. It is saved at once, and never written over when it could not be read. */
export type KeptName = keyof typeof KEPT_TITLE | DocumentName;
export const isKept = (record: string): record is KeptName =>
  Object.hasOwn(KEPT_TITLE, kindOf(record));
export const keptTitle = (record: KeptName) =>
  KEPT_TITLE[kindOf(record) as keyof typeof KEPT_TITLE];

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
};
