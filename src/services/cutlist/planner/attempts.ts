import { lowerBoundOf } from './bound';
import { isSpent, shareOf, type Budget } from './budget';
import { fitInto } from './exhaustive';
import { finish } from './greedy';
import { timesOf } from './linear';
import { mostUnder, rackOf, type Mix } from './mixes';
import { addPatterns, roundDown } from './patterns';
import type { Prices } from './prices';
import { offer, raise, raiseByPrice, type Progress } from './progress';
import { emptySticks } from './search';
import { costOf, moveTo, notOn, sizesOf } from './sticks';
import { sourcesOf, type Rack } from './stock';

/** For one pass over the whole list. */
const STEPS_A_PIECE = 60;

/** With more pieces than this, a long exhaustive search is hopeless. */
const FEW_PIECES = 64;

/** Solves the linear program for a rack, and offers its whole sticks, finished by best fit. */
export function* relax(progress: Progress, rack: Rack, budget: Budget) {
  const { items, demand, patterns, stock } = progress;
  const program = { demand, patterns, rack, longest: stock.longest };
  const prices = yield* addPatterns(program, sourcesOf(stock), budget);
  if (!prices) return null;
  yield;
  const times = timesOf(program, budget);
  yield;
  budget.meter.steps += STEPS_A_PIECE * items.length;
  const plan = yield* finish(roundDown(times, 0, items, rack).sticks, items, stock);
  // Best fit can leave no drop for a piece that fits nothing else.
  if (notOn(plan, items).length === 0) offer(progress, plan);
  return { prices, times };
}

/** Cuts most of the list to the linear program's patterns, and searches for the rest. Gives its prices. */
function* byPatterns(progress: Progress, mix: Mix, budget: Budget) {
  const { items, patterns, stock } = progress;
  if (patterns.length === 0 || !progress.open.includes(mix)) return null;
  const relaxed = yield* relax(progress, rackOf(mix, stock), shareOf(budget, 0.8));
  if (!relaxed) return null;
  const { prices, times } = relaxed;
  raiseByPrice(progress, prices, budget);

  const rack = rackOf(mix, stock).set(stock.longest, mix.fewest);
  for (const held of [0, 1, 2]) {
    if (!progress.open.includes(mix)) break;
    budget.meter.steps += STEPS_A_PIECE * items.length;
    const { sticks, unused } = roundDown(times, held, items, rack);
    if (sticks.length === 0) break;
    const rest = yield* fitInto(notOn(sticks, items), unused, prices, shareOf(budget, 0.2));
    if (Array.isArray(rest)) offer(progress, [...sticks, ...rest]);
  }
  return prices;
}

function* byRepacking(progress: Progress, mix: Mix, budget: Budget) {
  if (!progress.open.includes(mix)) return;
  const { best, stock } = progress;
  const start = moveTo(rackOf(mix, stock), stock.longest, best);
  offer(progress, yield* emptySticks(start, stock.longest, mix.fewest, budget));
}

/** Finds better plans with the mix until it proves that there is none, or the work runs out. */
function* byExhaustion(progress: Progress, mix: Mix, prices: Prices, budget: Budget) {
  const { items, stock } = progress;
  while (progress.open.includes(mix) && !isSpent(budget)) {
    const count = mostUnder(costOf(progress.best), mix, stock);
    const verdict = yield* fitInto(
      items,
      rackOf(mix, stock).set(stock.longest, count),
      prices,
      budget,
    );
    if (verdict === 'impossible') raise(progress, mix, count + 1, budget);
    else if (verdict !== 'unknown') offer(progress, verdict);
  }
}

/** Tries each method in turn, quick looks first. Once the mix is closed, the rest do nothing. */
export function* tryMix(progress: Progress, mix: Mix, lengths: Prices, budget: Budget) {
  const { items, stock } = progress;
  yield;
  budget.meter.steps += STEPS_A_PIECE * (items.length + stock.drops.size);
  raise(progress, mix, lowerBoundOf(sizesOf(items), rackOf(mix, stock), stock.longest), budget);
  yield;
  yield* byRepacking(progress, mix, shareOf(budget, 0.01));
  const prices = yield* byPatterns(progress, mix, shareOf(budget, 0.8));
  yield* byExhaustion(progress, mix, prices ?? lengths, shareOf(budget, prices ? 0.2 : 0.02));
  yield* byRepacking(progress, mix, shareOf(budget, items.length > FEW_PIECES ? 1 : 0.5));
  yield* byExhaustion(progress, mix, prices ?? lengths, budget);
}
