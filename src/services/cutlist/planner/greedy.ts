import { bestFitDecreasing } from 'bin-packer';

import type { Budget } from './budget';
import { fitInto } from './exhaustive';
import { appraise, bySize } from './prices';
import {
  costOf,
  longestFirst,
  moveTo,
  notOn,
  shrink,
  sizesOf,
  stickOf,
  type Item,
  type Stick,
} from './sticks';
import { onSale, tally, type Source, type Stock } from './stock';

/** Adds each piece to the drop that it fits most closely, if it fits any. */
function* fillDrops(begun: Stick[], items: Item[], stock: Stock): Generator<void, Stick[]> {
  const drops = moveTo(stock.drops, stock.longest, begun);
  for (const item of drops.length > 0 ? [...items].sort(longestFirst) : []) {
    let best: Stick | undefined;
    for (const drop of drops) {
      if (drop.room >= item.size && drop.room < (best?.room ?? Infinity)) best = drop;
    }
    if (best) drops[drops.indexOf(best)] = stickOf(best.source, [...best.items, item]);
    yield;
  }
  return drops;
}

const fillNew = (source: Source, items: Item[]) =>
  bestFitDecreasing(items, ({ size }) => size, source.capacity).bins.map((bin) =>
    stickOf(source, bin),
  );

/** Gives drops to as many as it can of the pieces that no new stick holds. */
export function* placeOverlong(
  items: Item[],
  stock: Stock,
  budget: Budget,
): Generator<void, Stick[]> {
  const drops = [...stock.drops.keys()];
  const overlong = items.filter(
    ({ size }) => size > stock.longest.capacity && size <= (drops.at(-1)?.capacity ?? 0),
  );
  const closest = yield* fillDrops([], overlong, stock);
  if (notOn(closest, overlong).length === 0) return closest;
  const prices = yield* appraise(tally(sizesOf(overlong)), drops, bySize, budget);
  const all = yield* fitInto(overlong, stock.drops, prices, budget);
  return Array.isArray(all) ? all : closest;
}

/** Finishes a plan by best fit: on the drops, then on whichever stick length takes least pipe. */
export function* finish(begun: Stick[], items: Item[], stock: Stock): Generator<void, Stick[]> {
  const drops = begun.filter(({ source }) => source.drop);
  const kept = [
    ...begun.filter(({ source }) => !source.drop),
    ...(yield* fillDrops(drops, notOn(begun, items), stock)),
  ];
  const plans: Stick[][] = [];
  for (const first of onSale(stock)) {
    const sticks = [...kept];
    for (const source of new Set([first, stock.longest])) {
      yield;
      const fitting = notOn(sticks, items).filter(({ size }) => size <= source.capacity);
      if (fitting.length > 0) sticks.push(...fillNew(source, fitting));
    }
    plans.push(shrink(sticks, stock));
  }
  return plans.reduce((best, plan) => (costOf(plan) <= costOf(best) ? plan : best));
}
