import { refill, stickOf, type Item, type Packing, type Stick } from './packing';
import { seededRandom, shuffle, type Random } from './random';

/** Pairs tried between chances for the caller to do something else. */
const SLICE = 32;

/** Fruitless tries, for each stick, after which the search is at a dead end. */
const PATIENCE = 8;

interface Search extends Packing {
  sticks: Stick[];
  random: Random;
  /** Tries since any stick's load last changed. */
  stale: number;
}

const begin = (sticks: Stick[], capacity: number): Search => ({
  sticks: [...sticks],
  capacity,
  random: seededRandom(),
  work: 0,
  stale: 0,
});

/** The way out of a dead end: a chance split that leaves both sticks with some slack. */
function loosen(packing: Packing, fuller: Stick, pool: Item[]): [Stick, Stick] | null {
  packing.work += 8 * pool.length;
  const a = stickOf(pool.slice(0, fuller.items.length));
  const b = stickOf(pool.slice(fuller.items.length));
  return Math.max(a.load, b.load) < fuller.load ? [a, b] : null;
}

/** Deals two sticks' pieces out anew: the emptiest of a few sticks, and any other. */
function tryPair(search: Search, deal: typeof refill) {
  const { sticks, random } = search;
  search.work++;
  search.stale++;
  let i = random(sticks.length);
  for (let draws = 0; draws < 3; draws++) {
    const rival = random(sticks.length);
    if ((sticks[rival] as Stick).load < (sticks[i] as Stick).load) i = rival;
  }
  const j = random(sticks.length);
  const a = sticks[i] as Stick;
  const b = sticks[j] as Stick;
  if (a === b || a.load === search.capacity) return;

  const fuller = a.load > b.load ? a : b;
  const pair = deal(search, fuller, shuffle(a.items.concat(b.items), random));
  if (!pair) return;
  sticks[i] = pair[0];
  sticks[j] = pair[1];
  if (pair[0].load !== fuller.load) search.stale = 0;
  if (pair[1].load === 0) sticks.splice(j, 1);
}

/** Whether every pair has probably been tried `times` times without a change. */
const settled = ({ stale, sticks }: Search, times: number) =>
  stale > times * (sticks.length + 8) ** 2;

/** Repacks pairs of sticks until only `goal` are left or the work runs out. */
export function* dropSticks(
  start: Stick[],
  capacity: number,
  goal: number,
  maxWork: number,
): Generator<void, Stick[]> {
  const search = begin(start, capacity);
  let fewest = start;
  for (
    let tries = 0;
    fewest.length > goal && search.work < maxWork && !settled(search, 4);
    tries++
  ) {
    if (tries % SLICE === 0) yield;
    tryPair(search, search.stale > PATIENCE * fewest.length ? loosen : refill);
    if (search.sticks.length < fewest.length) fewest = [...search.sticks];
  }
  return fewest;
}

/** Gathers the slack into as few sticks as it can, so that what is left over is long enough to use. */
export function* gatherLeftovers(
  start: Stick[],
  capacity: number,
  maxWork: number,
): Generator<void, Stick[]> {
  const search = begin(start, capacity);
  for (let tries = 0; search.work < maxWork && !settled(search, 1); tries++) {
    if (tries % SLICE === 0) yield;
    tryPair(search, refill);
  }
  return search.sticks;
}
