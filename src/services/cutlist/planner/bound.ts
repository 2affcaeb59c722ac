import { lowerBound2 } from 'bin-packer';

import { surplusOf, type Demand, type Prices } from './prices';
import { eachIn, onSale, type Rack, type Source, type Stock } from './stock';

/** With the rack used for nothing, no plan can do with fewer sticks of one source than this. */
export function lowerBoundOf(sizes: number[], rack: Rack, { capacity }: Source): number {
  // Each length in the rack is taken for a whole stick with a piece already on it.
  const gone = eachIn(rack).map((source) => capacity - source.capacity);
  if (gone.some((size) => size < 0)) return 0;
  const sorted = [...sizes, ...gone].filter((size) => size > 0).sort((a, b) => b - a);
  // Martello and Toth's bound misses that ten pieces which go two to a stick need five sticks.
  const inAll = sorted.reduce(
    (bound, size, i) => Math.max(bound, Math.ceil((i + 1) / Math.floor(capacity / size))),
    lowerBound2([...sorted], (size) => size, capacity).bound,
  );
  return inAll - gone.length;
}

const commonDivisor = (a: number, b: number): number => (b > 0 ? commonDivisor(b, a % b) : a);

/** No plan of any mix costs less: the pieces' price at the best rate, up to the next possible total. */
export function leastCostOf(stock: Stock, demand: Demand, prices: Prices): number {
  const price = -surplusOf(stock.drops, demand, prices);
  if (price <= 0) return 0;
  const sticks = onSale(stock);
  const rate = Math.min(...sticks.map((source) => source.cost / (prices.worth.get(source) ?? 0)));
  const step = sticks.map(({ cost }) => cost).reduce(commonDivisor);
  // The rate is rounded, which must not lift an exact total to the next.
  return Math.ceil(((price * rate) / step) * (1 - 1e-12)) * step;
}
