import { budgetOf, shareOf } from './budget';
import { finish, placeOverlong } from './greedy';
import { improve } from './improve';
import { gatherLeftovers } from './search';
import { costOf, longestFirst, moveTo, shrink, sizesOf } from './sticks';
import { sizeOf, stockOf, tally } from './stock';

/** All in inches. */
export interface PlanRequest {
  cuts: number[];
  stick: number;
  kerf: number;
  /** Lengths on hand. Each can be used once, and costs nothing. */
  drops?: number[];
  /** Other lengths on sale, as many of each as are wanted. */
  otherSticks?: number[];
  /** Lost from each new stick before its first piece, the saw cut included. Drops lose none. */
  trim?: number;
}

export interface StickPlan {
  /** Each stick's indexes into `cuts`, shortest leftover first. A cut that fits nothing is in none. */
  sticks: number[][];
  /** What each of `sticks` is cut from. */
  from: { length: number; drop: boolean }[];
  /** No plan for the same cuts can pull fewer new sticks, of whatever lengths. Drops do not count. */
  lowerBound: number;
  /** Whether it is proved that no plan for the same cuts pulls a shorter total of new pipe. */
  proven: boolean;
}

const stepsToImprove = (pieces: number) => Math.min(Math.max(pieces, 200), 1000) * 50_000;
const stepsToGather = (pieces: number) => Math.min(pieces, 120) * 45_000;

/** `planSticks` in short steps, for a caller that must stay responsive. */
export function* planInSteps(request: PlanRequest): Generator<void, StickPlan> {
  const { cuts, stick, kerf, drops = [], otherSticks = [], trim = 0 } = request;
  const lengths = [stick, kerf, trim, ...cuts, ...drops, ...otherSticks];
  if (!lengths.every((inches) => Number.isFinite(inches) && inches >= 0)) {
    throw new RangeError('Cuts, sticks, drops, kerf and trim must be lengths of 0 or more');
  }
  const items = cuts.map((cut, index) => ({ index, size: sizeOf(cut, kerf) }));
  const stock = stockOf(
    { sticks: [stick, ...otherSticks], drops, kerf, trim },
    Math.min(...sizesOf(items)),
  );
  const budget = budgetOf(stepsToImprove(items.length));

  const begun = yield* placeOverlong(items, stock, shareOf(budget, 0.25));
  const start = yield* finish(
    begun,
    items.filter(({ size }) => size <= stock.longest.capacity),
    stock,
  );
  if (start.length === 0) return { sticks: [], from: [], lowerBound: 0, proven: true };
  const { sticks: cheapest, least } = yield* improve(start, stock, budget);

  const rack = new Map([...tally(cheapest.map(({ source }) => source)), ...stock.drops]);
  const gathered = yield* gatherLeftovers(
    moveTo(rack, stock.longest, cheapest),
    budgetOf(stepsToGather(items.length + drops.length)),
  );
  const sticks = shrink(gathered, stock).sort((a, b) => a.room - b.room);
  return {
    sticks: sticks.map(({ items: pieces }) => pieces.sort(longestFirst).map(({ index }) => index)),
    from: sticks.map(({ source: { length, drop } }) => ({ length, drop })),
    lowerBound: Math.ceil(least / stock.longest.cost),
    proven: costOf(sticks) <= least,
  };
}

/**
 * Plans the cuts on the least new pipe that it can find. Among equal plans it prefers using up
 * drops, short ones first, and one long leftover to several short ones.
 */
export function planSticks(request: PlanRequest): StickPlan {
  const steps = planInSteps(request);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
