import { isSpent, type Budget } from './budget';
import { costIn, marginsOf, type Program } from './linear';
import { appraise, type Demand, type Prices } from './prices';
import { cutTo, sizesOf, type Item, type Pattern, type Stick } from './sticks';
import { addTo, type Rack, type Source } from './stock';

/** The price of one longest stick: fine enough to lose nothing, and 2,000 pieces still sum exactly. */
const WHOLE_STICK = 2 ** 30;

/** A pattern that saves less of a stick than this is the solver's noise. */
const LEAST_SAVING = 5e-5;

/** Patterns that can cut the whole list, whatever shorter sticks there are: a plan's, and one for each size. */
export function firstPatterns(plan: Stick[], demand: Demand, longest: Source): Pattern[] {
  const all = [
    ...plan.map(({ source, items }) => ({ source, sizes: sizesOf(items).sort((a, b) => a - b) })),
    ...[...demand].map(([size, count]) => ({
      source: longest,
      sizes: Array.from(
        { length: Math.min(count, Math.floor(longest.capacity / size)) },
        () => size,
      ),
    })),
  ];
  const keyOf = ({ source, sizes }: Pattern) => [source.drop, source.length, ...sizes].join();
  return [...new Map(all.map((pattern) => [keyOf(pattern), pattern])).values()];
}

/**
 * Gilmore and Gomory's method: adds to the program each pattern that is worth more than its stick
 * costs, until there is none. Gives the last prices, or null if there were none.
 */
export function* addPatterns(
  program: Program,
  sources: Source[],
  budget: Budget,
): Generator<void, Prices | null> {
  let prices: Prices | null = null;
  while (!isSpent(budget)) {
    const margins = marginsOf(program, budget);
    if (!margins || isSpent(budget)) break;
    const priceOf = (size: number) => Math.round((margins.get(size) ?? 0) * WHOLE_STICK);
    prices = yield* appraise(program.demand, sources, priceOf, budget);
    const better = prices.dearest.filter(
      ({ source, price }) =>
        price / WHOLE_STICK > costIn(program, source) + (margins.get(source) ?? 0) + LEAST_SAVING,
    );
    if (better.length === 0) break;
    program.patterns.push(...better);
  }
  return prices;
}

/** Cuts each pattern its whole number of times, less `held`, and gives what is left of the rack. */
export function roundDown(times: [Pattern, number][], held: number, items: Item[], rack: Rack) {
  const unused = new Map(rack);
  const whole = times.flatMap(([pattern, often]) => {
    const left = unused.get(pattern.source);
    const count = Math.min(left ?? Infinity, Math.max(0, Math.floor(often + 1e-6) - held));
    if (left) addTo(unused, pattern.source, -count);
    return Array<Pattern>(count).fill(pattern);
  });
  return { sticks: cutTo(whole, items), unused };
}
