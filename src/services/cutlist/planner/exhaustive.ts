import { isDue, isSpent, type Budget } from './budget';
import { fillings, sizesIn, type Filling, type Kind } from './fillings';
import { kindsOf, surplusOf, type Prices } from './prices';
import { cutTo, sizesOf, type Item, type Pattern, type Stick } from './sticks';
import { eachIn, tally, type Rack } from './stock';

const STEPS_A_STICK = 60;
const STEPS_A_KIND = 4;
const STEPS_A_FILLING = 12;

/** What the sticks still to fill can go without. */
interface Spare {
  price: number;
  room: number;
}

/** A filling that could change a piece for a longer one need not be tried as it is. */
const canTradeUp = ({ taken, room }: Filling, kinds: Kind[]) =>
  taken.some((at) => {
    let longer = at - 1;
    while (longer >= 0 && (kinds[longer] as Kind).left === 0) longer--;
    return longer >= 0 && (kinds[longer] as Kind).size - (kinds[at] as Kind).size <= room;
  });

/**
 * Tries every way of filling the rack, one stick at a time, dropping any that wastes more length
 * or price than the whole plan has to spare. That is quick just where repacking struggles: few
 * sizes, and little to spare. Gives the sticks, `impossible`, or `unknown` if the work runs out.
 */
export function* fitInto(
  items: Item[],
  rack: Rack,
  prices: Prices,
  budget: Budget,
): Generator<void, Stick[] | 'impossible' | 'unknown'> {
  if (items.length === 0) return [];
  const demand = tally(sizesOf(items));
  const kinds = kindsOf(demand, prices.priceOf).sort((a, b) => b.size - a.size);
  const piles = [...rack].map(([source, left]) => ({ source, left }));
  const counted = [...kinds, ...piles];
  const seen = new Set<string>();

  /** Each way to fill the next drop or, with none left, the stick that gets the longest piece. */
  function* nextSticks(spare: Spare): Generator<(Pattern & { spare: Spare }) | null, void> {
    budget.meter.steps += STEPS_A_STICK + STEPS_A_KIND * counted.length;
    const state = String.fromCharCode(...counted.map(({ left }) => left));
    if (seen.has(state)) return;
    seen.add(state);

    const rest = kinds.filter(({ left }) => left > 0);
    const drop = piles.find(({ source, left }) => source.drop && left > 0);
    const first = drop ? { size: 0, price: 0, left: 1 } : (rest[0] as Kind);
    for (const pile of drop ? [drop] : piles) {
      const { source } = pile;
      if (pile.left === 0 || source.capacity < first.size) continue;
      const leastPrice = (prices.worth.get(source) ?? 0) - spare.price - first.price;
      const wanted = { leastPrice, mostRoom: spare.room };
      pile.left--;
      first.left--;
      for (const filling of fillings(rest, source.capacity - first.size, wanted, budget)) {
        budget.meter.steps += STEPS_A_FILLING;
        if (!filling) yield null;
        else if (!canTradeUp(filling, rest)) {
          yield {
            source,
            sizes: sizesIn(filling, rest).concat(drop ? [] : first.size),
            spare: { price: filling.price - leastPrice, room: spare.room - filling.room },
          };
        }
      }
      pile.left++;
      first.left++;
    }
  }

  const room =
    eachIn(rack).reduce((sum, { capacity }) => sum + capacity, 0) -
    items.reduce((sum, { size }) => sum + size, 0);
  // A stack of its own, since a plan can have more sticks than a phone allows nested calls.
  const choices = [nextSticks({ price: surplusOf(rack, demand, prices), room })];
  const chosen: Pattern[] = [];
  for (let choice = choices[0]; choice; choice = choices.at(-1)) {
    const { done, value } = choice.next();
    if (isSpent(budget)) return 'unknown';
    if (isDue(budget)) yield;
    if (done) choices.pop();
    else if (value) {
      chosen[choices.length - 1] = value;
      if (kinds.every(({ left }) => left === 0))
        return cutTo(chosen.slice(0, choices.length), items);
      choices.push(nextSticks(value.spare));
    }
  }
  return 'impossible';
}
