/** One length of pipe to cut from. */
export interface Source {
  /** In inches, as the caller gave it. */
  length: number;
  drop: boolean;
  /** The total size of pieces that it holds. */
  capacity: number;
  /** The new pipe that pulling one takes. */
  cost: number;
}

/** How many there are of each source. */
export type Rack = Map<Source, number>;

/** Drops and shorter sticks are in order, shortest first. */
export interface Stock {
  drops: Rack;
  shorter: Source[];
  longest: Source;
}

/** Sixty-fourths, thousandths and tenths of a millimeter are all whole in this unit, so sums are exact. */
const UNITS_PER_INCH = 20_320_000;
const toUnits = (inches: number) => Math.floor(inches * UNITS_PER_INCH + 0.01);

/** n pieces need n − 1 kerfs, so every piece's size has one, and every capacity one to spare. */
export const sizeOf = (cut: number, kerf: number) => Math.max(1, toUnits(cut) + toUnits(kerf));

export const addTo = <T>(counts: Map<T, number>, key: T, count: number) =>
  counts.set(key, (counts.get(key) ?? 0) + count);

export const tally = <T>(keys: T[]) =>
  keys.reduce((counts, key) => addTo(counts, key, 1), new Map<T, number>());

/** Leaves out the drops and shorter sticks that cannot hold a piece of size `smallest`. */
export function stockOf(
  { sticks, drops, kerf, trim }: { sticks: number[]; drops: number[]; kerf: number; trim: number },
  smallest: number,
): Stock {
  const sourceOf = (length: number, drop: boolean): Source => ({
    length,
    drop,
    capacity: toUnits(length) + toUnits(kerf) - (drop ? 0 : toUnits(trim)),
    cost: drop ? 0 : Math.max(1, toUnits(length)),
  });
  const rackOf = (lengths: number[], drop: boolean): Rack =>
    new Map(
      [...tally(lengths)]
        .sort(([a], [b]) => a - b)
        .map(([length, count]) => [sourceOf(length, drop), count] as const)
        .filter(([{ capacity }]) => capacity >= smallest),
    );
  const longest = Math.max(...sticks);
  const shorter = sticks.filter((length) => toUnits(length) < toUnits(longest));
  return {
    drops: rackOf(drops, true),
    shorter: [...rackOf(shorter, false).keys()],
    longest: sourceOf(longest, false),
  };
}

export const onSale = ({ shorter, longest }: Stock) => [...shorter, longest];

export const sourcesOf = (stock: Stock) => [...stock.drops.keys(), ...onSale(stock)];

export const eachIn = (rack: Rack) =>
  [...rack].flatMap(([source, count]) => Array<Source>(count).fill(source));
