import { costOf, type Stick } from './sticks';
import { tally, type Rack, type Stock } from './stock';

/** So many of each shorter stick. With those settled, what is left is to pull few of the longest. */
export interface Mix {
  counts: number[];
  /** Of the shorter sticks alone. */
  cost: number;
  /** Proved: no plan with this mix has fewer of the longest stick. */
  fewest: number;
}

const MOST_MIXES = 4000;

/** The mixes that might beat a plan: all of them or, where those are too many, the ones near its own. */
export function mixesAround(plan: Stick[], pieces: number, { shorter }: Stock) {
  const limit = costOf(plan);
  const mostOf = (cost: number) => Math.min(pieces, Math.floor(limit / cost));
  const estimate = shorter.reduce(
    (count, { cost }, at) => (count * (limit / cost + 1)) / (at + 1),
    1,
  );
  const all = shorter.length < 2 || estimate <= MOST_MIXES;
  const reach = all ? Infinity : Math.floor(MOST_MIXES ** (1 / shorter.length) / 2);

  const own = countsIn(plan, shorter);
  let mixes: Mix[] = [{ counts: [], cost: 0, fewest: 0 }];
  shorter.forEach((source, at) => {
    const from = Math.max(0, (own[at] ?? 0) - reach);
    const to = Math.min(mostOf(source.cost), (own[at] ?? 0) + reach);
    mixes = mixes.flatMap(({ counts, cost }) => {
      const more: Mix[] = [];
      for (let count = from; count <= to && cost + count * source.cost < limit; count++) {
        more.push({ counts: [...counts, count], cost: cost + count * source.cost, fewest: 0 });
      }
      return more;
    });
  });
  return { mixes, all };
}

function countsIn(plan: Stick[], shorter: Stock['shorter']) {
  const used = tally(plan.map(({ source }) => source));
  return shorter.map((source) => used.get(source) ?? 0);
}

/** The drops and the mix's shorter sticks. */
export const rackOf = ({ counts }: Mix, { drops, shorter }: Stock): Rack =>
  new Map([...drops, ...shorter.map((source, at) => [source, counts[at] ?? 0] as const)]);

/** No plan with this mix costs less. */
export const floorOf = ({ cost, fewest }: Mix, { longest }: Stock) => cost + fewest * longest.cost;

/** The most longest sticks with which the mix costs less than `limit`. */
export const mostUnder = (limit: number, { cost }: Mix, { longest }: Stock) =>
  Math.ceil((limit - cost) / longest.cost) - 1;

/** The mix that differs from the plan's by fewest sticks. */
export function nearest(mixes: Mix[], plan: Stick[], { shorter }: Stock): Mix | undefined {
  const own = countsIn(plan, shorter);
  const distances = mixes.map(({ counts }) =>
    counts.reduce((sum, count, at) => sum + Math.abs(count - (own[at] ?? 0)), 0),
  );
  return mixes[distances.indexOf(Math.min(...distances))];
}
