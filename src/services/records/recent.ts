import * as v from 'valibot';

import {
  CALCULATOR_NAMES,
  CALCULATORS,
  type CalculatorName,
  type CalculatorStates,
} from './calculators';
import { firstOfItsKind, open, salvage, stamped, type Format, type Reject } from './format';
import { PIPE, type PipeChoice } from './pipe';
import { blank, name, serial } from './shapes';

/** All that an answer was worked from. The answer itself is worked again whenever it is shown. */
export interface Calculation {
  record: CalculatorStates[CalculatorName];
  /** Null where none was chosen, or the calculator has no use for one. */
  pipe: PipeChoice | null;
  /** The length that it gave, so that a row can say when a changed fitting gives another. */
  gave: number | null;
}

export interface RecentItem extends Calculation {
  id: number;
  at: string;
  name: string;
  pinned: boolean;
}

const storedItem = v.object({
  id: serial,
  at: v.pipe(v.string(), v.isoTimestamp()),
  name,
  pinned: v.boolean(),
  gave: blank(v.number()),
  record: v.looseObject({ tab: v.picklist(CALCULATOR_NAMES) }),
  pipe: v.nullable(v.looseObject({})),
});

function openInner<T>(format: Format<T>, json: unknown, reject: Reject): T {
  const value = open(format, json, reject);
  if (value === 'newer') throw new RangeError('A newer release stored this');
  return value;
}

/** Each row holds its records with their own versions, so their migrations serve here too. */
export const RECENT: Format<{ items: RecentItem[] }> = {
  migrations: [],

  read({ items }, reject) {
    const sound = v.pipe(storedItem, v.check(firstOfItsKind(({ id }) => id)));
    const readItem = (item: unknown): RecentItem => {
      const { record, pipe, ...rest } = v.parse(sound, item);
      return {
        ...rest,
        record: openInner<Calculation['record']>(CALCULATORS[record.tab], record, reject),
        pipe: pipe && openInner(PIPE, pipe, reject),
      };
    };
    return { items: salvage(items, readItem, reject) };
  },

  write: ({ items }) => ({
    items: items.map(({ record, pipe, ...rest }) => ({
      ...rest,
      record: stamped<Calculation['record']>(CALCULATORS[record.tab], record),
      pipe: pipe && stamped(PIPE, pipe),
    })),
  }),
};
