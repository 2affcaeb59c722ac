import { bestFitDecreasing } from 'bin-packer';

import { lowerBoundOf } from './bound';
import { fitInto } from './exhaustive';
import { stickOf, type Item } from './packing';
import { dropSticks, gatherLeftovers } from './search';

/** All in inches. */
export interface PlanRequest {
  cuts: number[];
  stick: number;
  kerf: number;
}

export interface StickPlan {
  /** Each stick's indexes into `cuts`, fullest stick first. A cut longer than the stick is in none. */
  sticks: number[][];
  /** No plan for the cuts that fit can use fewer sticks. */
  lowerBound: number;
}

/** Sixty-fourths, thousandths and tenths of a millimeter are all whole in this unit, so sums are exact. */
const UNITS_PER_INCH = 20_320_000;
const toUnits = (inches: number) => Math.floor(inches * UNITS_PER_INCH + 0.01);

/** Work is counted in steps and not in time, so every phone gets the same plan. */
const workFor = (pieces: number) => Math.min(pieces, 120) * 150_000;

/** `planSticks` in short steps, for a caller that must stay responsive. */
export function* planInSteps({ cuts, stick, kerf }: PlanRequest): Generator<void, StickPlan> {
  if (![stick, kerf, ...cuts].every((inches) => Number.isFinite(inches) && inches >= 0)) {
    throw new RangeError('Cuts, stick and kerf must be lengths of 0 or more');
  }
  // n pieces need n − 1 kerfs: give every piece one, and the stick one to spare.
  const capacity = toUnits(stick) + toUnits(kerf);
  const items = cuts
    .map((cut) => Math.max(1, toUnits(cut) + toUnits(kerf)))
    .map((size, index) => ({ index, size }))
    .filter(({ size }) => size <= capacity);
  if (items.length === 0) return { sticks: [], lowerBound: 0 };

  let lowerBound = lowerBoundOf(
    items.map(({ size }) => size),
    capacity,
  );
  yield;
  const greedy = bestFitDecreasing(items, ({ size }) => size, capacity).bins.map(stickOf);
  let fewest = yield* dropSticks(greedy, capacity, lowerBound, workFor(items.length));
  if (fewest.length > lowerBound) {
    const verdict = yield* fitInto(items, capacity, fewest.length - 1);
    if (verdict === 'impossible') lowerBound = fewest.length;
    else if (verdict !== 'unknown') fewest = verdict;
  }
  const sticks = yield* gatherLeftovers(fewest, capacity, workFor(items.length) / 4);
  sticks.sort((a, b) => b.load - a.load);

  const longestFirst = (a: Item, b: Item) => b.size - a.size || a.index - b.index;
  return {
    sticks: sticks.map(({ items: pieces }) => pieces.sort(longestFirst).map(({ index }) => index)),
    lowerBound,
  };
}

/** Packs cuts into as few sticks as it can find, preferring one long leftover to several short ones. */
export function planSticks(request: PlanRequest): StickPlan {
  const steps = planInSteps(request);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
