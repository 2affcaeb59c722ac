import { andThen, invalid, ok, type Result } from '../calc';
import { cleanName } from '../catalog';
import { BOOKKEEPING, type Calculation, type RecentItem } from '../records';
import type { AppState } from '../store';
import { typedLengths } from './describe';

/** How many rows stay. As many again can be pinned. */
export const MAX_RECENT = 200;

const contentOf = ({ record, pipe }: Calculation) =>
  JSON.stringify([record, pipe], (key, value: unknown) =>
    BOOKKEEPING.includes(key) ? undefined : value,
  );

export const isSameCalculation = (a: Calculation | null, b: Calculation | null) =>
  (a && contentOf(a)) === (b && contentOf(b));

const nextId = (items: RecentItem[]) => Math.max(0, ...items.map(({ id }) => id)) + 1;

function agedOut(items: RecentItem[]) {
  let count = 0;
  return items.filter(({ pinned }) => pinned || ++count <= MAX_RECENT);
}

/** Puts a calculation first, in place of any with the same typed lengths. A named or pinned row is never altered. */
export function withCalculation(
  state: AppState,
  calculation: Calculation,
  at: string,
): RecentItem[] {
  const { items } = state.recent;
  const lengths = typedLengths(state, calculation);
  const alike = items.filter(
    (item) => item.record.tab === calculation.record.tab && typedLengths(state, item) === lengths,
  );
  const loose = alike.filter(({ pinned, name }) => !pinned && !name);
  const merged = alike.find((item) => isSameCalculation(item, calculation)) ?? loose[0];
  const row = { id: nextId(items), name: '', pinned: false, ...merged, ...calculation, at };
  return agedOut([row, ...items.filter((item) => item !== merged && !loose.includes(item))]);
}

export function withLabel(items: RecentItem[], row: RecentItem): Result<RecentItem[]> {
  const { id, name, pinned } = row;
  if (pinned && items.filter((item) => item.pinned && item.id !== id).length >= MAX_RECENT)
    return invalid(`${MAX_RECENT} rows are pinned already. Unpin one first`);
  return andThen(cleanName(name), (clean) =>
    ok(
      items.some((item) => item.id === id)
        ? items.map((item) => (item.id === id ? { ...item, name: clean, pinned } : item))
        : withRowBack(items, { ...row, name: clean }),
    ),
  );
}

/** Undoes a deletion. */
export const withRowBack = (items: RecentItem[], row: RecentItem) =>
  [...items, { ...row, id: nextId(items) }].sort((a, b) => b.at.localeCompare(a.at));
