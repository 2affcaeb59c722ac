import type { Budget } from './budget';
import { stickOf, type Item, type Stick } from './sticks';

/** Of a larger pool only this many pieces are moved at once, which bounds the work on one pair. */
const MOST_MOVED = 10;

/** The load of each subset of the pieces being moved, a subset being the bits of its index. */
const loads = new Float64Array(2 ** MOST_MOVED);

/**
 * Fills `fuller` as full as it will go from `pool`, which is its own pieces and those of
 * `other`. That moves their slack to the other stick, emptying it where it can. Among equal fillings
 * the order of the pool decides. Gives null where the best is the filling that it has.
 */
export function refill(
  { meter }: Budget,
  fuller: Stick,
  other: Stick,
  pool: Item[],
): [Stick, Stick] | null {
  const moved = Math.min(pool.length, MOST_MOVED);
  let present = 0;
  for (let at = 0; at < moved; at++) {
    const item = pool[at] as Item;
    const bit = 1 << at;
    if (fuller.items.includes(item)) present |= bit;
    for (let subset = 0; subset < bit; subset++)
      loads[bit + subset] = (loads[subset] ?? 0) + item.size;
  }
  meter.steps += 1 << moved;

  const room = fuller.room + (loads[present] ?? 0);
  let best = 0;
  let bestLoad = 0;
  for (let subset = 1; subset < 1 << moved; subset++) {
    const load = loads[subset] ?? 0;
    if (load <= room && load > bestLoad) {
      best = subset;
      bestLoad = load;
    }
  }
  if (best === present) return null;

  const stays = (item: Item, at: number) =>
    at < moved ? (best >> at) & 1 : fuller.items.includes(item);
  return [
    stickOf(fuller.source, pool.filter(stays)),
    stickOf(
      other.source,
      pool.filter((item, at) => !stays(item, at)),
    ),
  ];
}

/** The way out of a dead end: a chance split that leaves both sticks with some slack. */
export const loosen: typeof refill = (_, fuller, other, pool) => {
  const a = stickOf(fuller.source, pool.slice(0, fuller.items.length));
  const b = stickOf(other.source, pool.slice(fuller.items.length));
  return Math.min(a.room, b.room) > Math.min(fuller.room, other.room) ? [a, b] : null;
};
