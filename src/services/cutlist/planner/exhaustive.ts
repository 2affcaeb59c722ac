import { stickOf, type Item, type Stick } from './packing';

/** Beyond this many pieces, trying every plan is hopeless. */
const MOST_PIECES = 64;
const MOST_WORK = 600_000;

/** Steps between chances for the caller to do something else. */
const SLICE = 2048;

/**
 * Tries every way of filling `count` sticks, one stick at a time, dropping any that wastes more
 * than the whole plan has to spare. That is quick just where repacking struggles: few pieces, and
 * little to spare. Gives the sticks, `impossible`, or `unknown` if the work runs out.
 */
export function* fitInto(
  items: Item[],
  capacity: number,
  count: number,
): Generator<void, Stick[] | 'impossible' | 'unknown'> {
  if (items.length > MOST_PIECES) return 'unknown';
  let work = 0;

  /** Adds to the open stick from `rest[from]` on, or closes it and opens the next. */
  function* extend(
    open: Item[],
    room: number,
    rest: Item[],
    from: number,
    spare: number,
  ): Generator<void, Stick[] | null> {
    const shortest = rest.at(-1)?.size ?? Infinity;
    for (let i = from; i < rest.length && work < MOST_WORK; i++) {
      if (++work % SLICE === 0) yield;
      const item = rest[i] as Item;
      const left = room - item.size;
      const deadEnd = left < 0 || (left > spare && left < shortest);
      if (deadEnd || (i > from && item.size === rest[i - 1]?.size)) continue;
      const found = yield* extend(
        [...open, item],
        left,
        rest.filter((other) => other !== item),
        i,
        spare,
      );
      if (found) return found;
    }
    // A stick that could still take a piece need not be tried without it.
    if (room > spare || shortest <= room) return null;
    const [longest, ...others] = rest;
    const later = longest
      ? yield* extend([longest], capacity - longest.size, others, 0, spare - room)
      : [];
    return later && [stickOf(open), ...later];
  }

  const longestFirst = [...items].sort((a, b) => b.size - a.size);
  const found = yield* extend([], 0, longestFirst, 0, count * capacity - stickOf(items).load);
  return found?.slice(1) ?? (work < MOST_WORK ? 'impossible' : 'unknown');
}
