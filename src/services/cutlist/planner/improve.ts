import { relax, tryMix } from './attempts';
import { leastCostOf } from './bound';
import { isSpent, shareOf, type Budget } from './budget';
import { floorOf, mixesAround, mostUnder, nearest, type Mix } from './mixes';
import { firstPatterns } from './patterns';
import { appraise, bySize } from './prices';
import { raiseByPrice, type Progress } from './progress';
import { costOf, sizesOf, type Stick } from './sticks';
import { sourcesOf, tally, type Stock } from './stock';

/** With more sizes and sources than this, the linear program takes more work than there is. */
const MOST_ROWS = 24;

/** Where floors are close to the truth, the lowest is likely to be reached, and ends the search. */
function lowest(mixes: Mix[], { stock }: Progress) {
  const least = Math.min(...mixes.map((mix) => floorOf(mix, stock)));
  return mixes.filter((mix) => floorOf(mix, stock) === least);
}

/** Elsewhere a small saving is likelier than a large one: these are the half that save least. */
function modest(mixes: Mix[], { best, stock }: Progress) {
  const limit = costOf(best);
  const totals = mixes.map((mix) => mix.cost + mostUnder(limit, mix, stock) * stock.longest.cost);
  const middle = (Math.min(...totals) + Math.max(...totals)) / 2;
  return mixes.filter((_, at) => (totals[at] ?? 0) >= middle);
}

/** Looks for a plan with less new pipe, one mix of stick lengths at a time. None costs under `least`. */
export function* improve(start: Stick[], stock: Stock, budget: Budget) {
  const items = start.flatMap((stick) => stick.items);
  const demand = tally(sizesOf(items));
  const sources = sourcesOf(stock);
  const linear = demand.size + sources.length <= MOST_ROWS;
  const patterns = linear ? firstPatterns(start, demand, stock.longest) : [];
  const progress: Progress = { items, demand, stock, patterns, best: start, open: [] };

  // With every length on sale, the program shows roughly what mix to look around.
  const relaxed =
    linear && stock.shorter.length > 0
      ? yield* relax(progress, stock.drops, shareOf(budget, 0.5))
      : null;
  const { mixes, all } = mixesAround(progress.best, items.length, stock);
  progress.open = mixes;
  const lengths = yield* appraise(demand, sources, bySize, shareOf(budget, 0.1));
  raiseByPrice(progress, lengths, budget);
  if (relaxed) raiseByPrice(progress, relaxed.prices, budget);

  const givenUp = new Set<Mix>();
  while (!isSpent(budget)) {
    yield;
    const untried = progress.open.filter((mix) => !givenUp.has(mix));
    const likely = linear && givenUp.size === 0 ? lowest : modest;
    const mix = nearest(likely(untried, progress), progress.best, stock);
    if (!mix) break;
    yield* tryMix(progress, mix, lengths, shareOf(budget, Math.max(1 / untried.length, 0.3)));
    if (progress.open.includes(mix)) givenUp.add(mix);
  }

  const floors = progress.open.map((mix) => floorOf(mix, stock));
  const least = all
    ? Math.min(costOf(progress.best), ...floors)
    : leastCostOf(stock, demand, relaxed?.prices ?? lengths);
  return { sticks: progress.best, least };
}
