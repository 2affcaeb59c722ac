import type { Draft, Measure, Scale } from '../calc';
import type { Pipe } from '../catalog';
import type { CalculatorName, KeptName, Records, Settings } from '../records';
import type { Spool } from '../spool';

/** What is wrong with a kept record, or that it is `unread` so far. All but `unsaved` lock it against changes. */
export type Trouble = 'unread' | 'unreadable' | 'corrupt' | 'newer' | 'unsaved';

export const locks = (trouble: Trouble | undefined) =>
  trouble !== undefined && trouble !== 'unsaved';

export type AppState = Records & {
  loaded: boolean;
  /** Storage has said which documents it holds. Until then a new one might take another's place. */
  surveyed: boolean;
  trouble: Partial<Record<KeptName, Trouble>>;
  /** Text that could not be read, by the storage key that keeps it. */
  setAside: Record<string, string>;
  entry: Entry | null;
  /** The versions of a spool before and after the one that it is `at`. */
  history?: { at: Spool; past: Spool[]; future: Spool[] };
};

export type Select<T> = (state: AppState) => T;

/** A number that the keypad can edit. It holds no value of its own, and need not be on screen. */
export interface Field {
  id: string;
  label: string;
  /** The calculator that it is an input of. */
  tab?: CalculatorName;
  scale: Select<Scale>;
  read: Select<Measure | null>;
  /** The records as they would be with this value. `adjusted` says it was worked from the old one. */
  write?(state: AppState, measure: Measure | null, adjusted: boolean): Partial<AppState>;
  /** Takes the finished value of a field that belongs to a form, and not to a record. */
  onEntered?(measure: Measure | null): void;
  /** For a field that takes one value after another: Next hands it over here, and on true starts again. */
  onNext?(measure: Measure | null): boolean;
  /** The fields that Next goes round, this one among them. */
  round?: Select<Field[]>;
  /** The pipe whose ½ OD it takes, where that is not the shared one. */
  pipe?: Select<Pipe | null>;
  /** Shown in place of the label. */
  title?: Select<string>;
  /** Where the value came from, written after the label. */
  source?: Select<string | undefined>;
  placeholder?: Select<string | undefined>;
  /** The answer does not wait for it. */
  optional?: boolean;
  /** Why this value, though it reads, gives no answer. */
  error?: Select<string | undefined>;
}

/** The keypad rises over the screen, or sits inside the sheet that holds the field. */
export type KeypadHost = 'screen' | 'sheet';

/** Which keys fill the part of the keypad that swaps. */
export type KeypadPage = 'main' | 'sixteenths' | 'more';

/** The open field. Its stored value stays as it was until the entry is finished. */
export interface Entry {
  field: Field;
  host: KeypadHost;
  /** As they were when it opened. Another window may change the units, and 12″ must not become 12 mm. */
  settings: Settings;
  page: KeypadPage;
  /** Null until the first key. */
  draft: Draft | null;
}
