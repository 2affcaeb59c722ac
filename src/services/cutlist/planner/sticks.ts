import { addTo, eachIn, type Rack, type Source, type Stock } from './stock';

export interface Item {
  index: number;
  size: number;
}

export interface Stick {
  source: Source;
  items: Item[];
  /** The capacity that the items leave. */
  room: number;
}

/** A way to cut one stick, whichever pieces of those sizes it gets. */
export interface Pattern {
  source: Source;
  sizes: number[];
}

export function stickOf(source: Source, items: Item[]): Stick {
  let room = source.capacity;
  for (const item of items) room -= item.size;
  return { source, items, room };
}

export const sizesOf = (items: Item[]) => items.map(({ size }) => size);

export const longestFirst = (a: Item, b: Item) => b.size - a.size || a.index - b.index;

export const costOf = (sticks: Stick[]) => sticks.reduce((sum, { source }) => sum + source.cost, 0);

export function notOn(sticks: Stick[], items: Item[]): Item[] {
  const placed = new Set(sticks.flatMap((stick) => stick.items));
  return items.filter((item) => !placed.has(item));
}

/** Cuts each pattern once, leaving out the pieces of a size that has run out. */
export function cutTo(patterns: Pattern[], items: Item[]): Stick[] {
  const bySize = new Map<number, Item[]>(items.map(({ size }) => [size, []]));
  for (const item of items) bySize.get(item.size)?.push(item);
  const take = (size: number) => bySize.get(size)?.shift() ?? [];
  return patterns.map(({ source, sizes }) => stickOf(source, sizes.flatMap(take)));
}

/** Puts back the empty sticks, and changes each new one for the shortest that holds its pieces. */
export const shrink = (sticks: Stick[], { shorter }: Stock): Stick[] =>
  sticks
    .filter(({ items }) => items.length > 0)
    .map(({ source, items, room }) => {
      const holds = ({ capacity }: Source) => !source.drop && capacity >= source.capacity - room;
      return stickOf(shorter.find(holds) ?? source, items);
    });

/** The same plan with the whole rack laid out, empty or not, and `longest` for what it lacks. */
export function moveTo(rack: Rack, longest: Source, sticks: Stick[]): Stick[] {
  const unused = new Map(rack);
  const moved = [...sticks]
    .sort((a, b) => a.room - b.room)
    .map((stick) => {
      if (!unused.get(stick.source)) return stickOf(longest, stick.items);
      addTo(unused, stick.source, -1);
      return stick;
    });
  return [...moved, ...eachIn(unused).map((source) => stickOf(source, []))];
}
