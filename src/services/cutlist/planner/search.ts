import { isDue, isSpent, type Budget } from './budget';
import { loosen, refill } from './packing';
import { seededRandom, shuffle, type Random } from './random';
import type { Stick } from './sticks';
import type { Source } from './stock';

/** Fruitless tries, for each stick, after which the search is at a dead end. */
const PATIENCE = 8;

const DRAWS = 4;
const STEPS_A_PAIR = 24;
const STEPS_A_PIECE = 12;

interface Search {
  sticks: Stick[];
  /** Whether emptying a stick of this source saves anything. The others are filled first. */
  saves: (source: Source) => boolean;
  budget: Budget;
  random: Random;
  /** Tries since any stick's load last changed. */
  stale: number;
}

const begin = (sticks: Stick[], saves: Search['saves'], budget: Budget): Search => ({
  sticks: [...sticks],
  saves,
  budget,
  random: seededRandom(),
  stale: 0,
});

function fillsFirst({ saves }: Search, a: Stick, b: Stick): boolean {
  if (a.source === b.source || (saves(a.source) && saves(b.source))) return a.room < b.room;
  return saves(b.source) || (!saves(a.source) && a.source.capacity < b.source.capacity);
}

/** Deals two sticks' pieces out anew: the emptiest of `draws` sticks, and any other. */
function tryPair(search: Search, deal: typeof refill, draws: number) {
  const { sticks, random, budget } = search;
  budget.meter.steps += STEPS_A_PAIR;
  search.stale++;
  let i = random(sticks.length);
  for (let drawn = 1; drawn < draws; drawn++) {
    const rival = random(sticks.length);
    if ((sticks[rival] as Stick).room > (sticks[i] as Stick).room) i = rival;
  }
  const j = random(sticks.length);
  const a = sticks[i] as Stick;
  const b = sticks[j] as Stick;
  if (a === b || (a.room === 0 && a.source === b.source)) return;

  const fuller = fillsFirst(search, a, b) ? a : b;
  const pool = shuffle(a.items.concat(b.items), random);
  budget.meter.steps += STEPS_A_PIECE * pool.length;
  const pair = deal(budget, fuller, fuller === a ? b : a, pool);
  if (!pair) return;
  sticks[i] = pair[0];
  sticks[j] = pair[1];
  if (pair[0].room !== fuller.room) search.stale = 0;
  if (pair[1].items.length === 0 && search.saves(pair[1].source)) sticks.splice(j, 1);
}

/** Whether there is work left, and some pair has probably not had `times` fruitless tries. */
const goesOn = ({ stale, sticks, budget }: Search, times: number) =>
  !isSpent(budget) && stale <= times * (sticks.length + 8) ** 2;

/** Repacks pairs of sticks until only `goal` of `longest` are left or the work runs out. */
export function* emptySticks(
  start: Stick[],
  longest: Source,
  goal: number,
  budget: Budget,
): Generator<void, Stick[]> {
  const search = begin(start, (source) => source === longest, budget);
  const others = start.filter(({ source }) => source !== longest).length;
  let fewest = start;
  while (fewest.length > others + goal && goesOn(search, 4)) {
    if (isDue(budget)) yield;
    tryPair(search, search.stale > PATIENCE * fewest.length ? loosen : refill, DRAWS);
    if (search.sticks.length < fewest.length) fewest = [...search.sticks];
  }
  return fewest;
}

/**
 * Fills the drops, short ones first, and gathers the slack into as few sticks as it can, so that
 * what is left over is long enough to use.
 */
export function* gatherLeftovers(start: Stick[], budget: Budget): Generator<void, Stick[]> {
  const search = begin(start, ({ drop }) => !drop, budget);
  // A short drop is seldom the emptiest of several sticks, even with nothing on it.
  const draws = start.some(({ source }) => source.drop) ? 1 : DRAWS;
  while (goesOn(search, 1)) {
    if (isDue(budget)) yield;
    tryPair(search, refill, draws);
  }
  return search.sticks;
}
