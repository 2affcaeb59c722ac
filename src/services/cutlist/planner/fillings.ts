import { isSpent, type Budget } from './budget';

/** The pieces of one size. */
export interface Kind {
  size: number;
  price: number;
  left: number;
}

export interface Filling {
  /** An index into the kinds for each piece. */
  taken: number[];
  price: number;
  room: number;
}

/** What a filling must reach. The caller may raise it between fillings. */
export interface Wanted {
  leastPrice: number;
  mostRoom: number;
}

/** Moves between chances for the caller to do something else. */
const SLICE = 2048;
const STEPS_A_MOVE = 3;

/**
 * Each way to fill `room` that reaches what is wanted, with a null now and then as a chance to
 * pause. While a filling is held, its pieces are gone from their kinds' `left`.
 */
export function* fillings(
  kinds: Kind[],
  room: number,
  wanted: Wanted,
  budget: Budget,
): Generator<Filling | null, void> {
  const end = kinds.length;
  const bestRateFrom = Array<number>(end);
  let shortest = Infinity;
  for (let at = end - 1, rate = 0; at >= 0; at--) {
    const { size, price } = kinds[at] as Kind;
    if (price / size > rate) rate = price / size;
    if (size < shortest) shortest = size;
    bestRateFrom[at] = rate;
  }

  const taken: number[] = [];
  let price = 0;
  let grew = true;
  for (let at = 0, moves = 1; !isSpent(budget); moves++) {
    if (moves % SLICE === 0) yield null;
    if (room < shortest) at = end;
    const from = at;
    let kind = kinds[at];
    while (kind && (kind.size > room || kind.left === 0)) kind = kinds[++at];
    budget.meter.steps += STEPS_A_MOVE + ((at - from) >> 1);

    // Prices are whole, so a half covers the rounding of the rate.
    if (kind && price + room * (bestRateFrom[at] as number) + 0.5 >= wanted.leastPrice) {
      taken.push(at);
      kind.left--;
      room -= kind.size;
      price += kind.price;
      grew = true;
      continue;
    }
    if (grew && price >= wanted.leastPrice && room <= wanted.mostRoom) yield { taken, price, room };

    const last = taken.pop();
    if (last === undefined) return;
    kind = kinds[last] as Kind;
    kind.left++;
    room += kind.size;
    price -= kind.price;
    grew = false;
    at = last + 1;
  }
}

export const sizesIn = ({ taken }: Filling, kinds: Kind[]) =>
  taken.map((at) => (kinds[at] as Kind).size);
