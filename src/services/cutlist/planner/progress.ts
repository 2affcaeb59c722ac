import type { Budget } from './budget';
import { floorOf, type Mix } from './mixes';
import { surplusOf, type Demand, type Prices } from './prices';
import { costOf, shrink, type Item, type Pattern, type Stick } from './sticks';
import type { Stock } from './stock';

/** The best plan so far, and what might still beat it. */
export interface Progress {
  items: Item[];
  demand: Demand;
  stock: Stock;
  best: Stick[];
  /** The mixes not yet shown to cost as much as the best. */
  open: Mix[];
  /** Kept from one linear program to the next. Empty for a list too varied to have one. */
  patterns: Pattern[];
}

const STEPS_A_MIX = 20;

/** Closes the mixes that cannot beat the best plan. */
function prune(progress: Progress) {
  const limit = costOf(progress.best);
  progress.open = progress.open.filter((mix) => floorOf(mix, progress.stock) < limit);
}

export function offer(progress: Progress, sticks: Stick[]) {
  const plan = shrink(sticks, progress.stock);
  if (costOf(plan) >= costOf(progress.best)) return;
  progress.best = plan;
  prune(progress);
}

/** Records that a mix needs so many longest sticks, as does any with no more of each shorter one. */
export function raise(progress: Progress, { counts }: Mix, fewest: number, { meter }: Budget) {
  meter.steps += STEPS_A_MIX * progress.open.length;
  for (const mix of progress.open) {
    if (mix.fewest < fewest && mix.counts.every((count, at) => count <= (counts[at] ?? 0)))
      mix.fewest = fewest;
  }
  prune(progress);
}

/** Raises every mix to the longest sticks that it needs to hold the pieces' price. */
export function raiseByPrice(progress: Progress, prices: Prices, { meter }: Budget) {
  const { stock, demand, open } = progress;
  const each = prices.worth.get(stock.longest);
  if (!each) return;
  meter.steps += STEPS_A_MIX * open.length;
  const beyondDrops = -surplusOf(stock.drops, demand, prices);
  const worths = stock.shorter.map((source) => prices.worth.get(source) ?? 0);
  for (const mix of open) {
    const rest = mix.counts.reduce(
      (sum, count, at) => sum - count * (worths[at] ?? 0),
      beyondDrops,
    );
    mix.fewest = Math.max(mix.fewest, Math.ceil(rest / each));
  }
  prune(progress);
}
