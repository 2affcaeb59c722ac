import { isSpent, upTo, type Budget } from './budget';
import { fillings, sizesIn, type Kind } from './fillings';
import type { Pattern } from './sticks';
import type { Rack, Source } from './stock';

/** How many pieces there are of each size. */
export type Demand = Map<number, number>;

/**
 * Put any price on each size: sticks that cannot hold the pieces' total price cannot hold the
 * pieces. Prices are whole numbers, so that proof is exact however they were come by.
 */
export interface Prices {
  priceOf: (size: number) => number;
  /** No stick of a source holds a higher price than this. */
  worth: Map<Source, number>;
  /** The dearest pattern found for each source. */
  dearest: (Pattern & { price: number })[];
}

const MOST_STEPS_A_SOURCE = 20_000;
const STEPS_A_KIND = 6;

export const bySize = (size: number) => size;

export const kindsOf = (demand: Demand, priceOf: Prices['priceOf']): Kind[] =>
  [...demand].map(([size, left]) => ({ size, price: priceOf(size), left }));

export function* appraise(
  demand: Demand,
  sources: Source[],
  priceOf: Prices['priceOf'],
  budget: Budget,
): Generator<void, Prices> {
  const prices: Prices = { priceOf, worth: new Map(), dearest: [] };
  const rateOf = ({ price, size }: Kind) => price / size;
  const bestFirst = kindsOf(demand, priceOf)
    .filter(({ price }) => price > 0)
    .sort((a, b) => rateOf(b) - rateOf(a) || b.size - a.size);
  const bestRate = bestFirst[0] ? rateOf(bestFirst[0]) : 0;

  for (const source of sources) {
    yield;
    const kinds = bestFirst.map(({ size, price, left }) => ({ size, price, left }));
    budget.meter.steps += STEPS_A_KIND * kinds.length;
    const share = upTo(budget, MOST_STEPS_A_SOURCE);
    const wanted = { leastPrice: 1, mostRoom: Infinity };
    let best = { source, sizes: [] as number[], price: 0 };
    for (const filling of fillings(kinds, source.capacity, wanted, share)) {
      if (!filling) continue;
      best = { source, sizes: sizesIn(filling, kinds), price: filling.price };
      wanted.leastPrice = filling.price + 1;
    }
    prices.dearest.push(best);
    prices.worth.set(source, isSpent(share) ? Math.ceil(source.capacity * bestRate) : best.price);
  }
  return prices;
}

/** What the rack is worth beyond the price of the pieces. Below 0, it cannot hold them. */
export function surplusOf(rack: Rack, demand: Demand, { priceOf, worth }: Prices): number {
  let surplus = 0;
  for (const [source, count] of rack) surplus += count * (worth.get(source) ?? 0);
  for (const [size, count] of demand) surplus -= count * priceOf(size);
  return surplus;
}
