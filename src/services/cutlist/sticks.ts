import { MM_PER_INCH, type Display } from '../calc';
import type { PlacedCut, Stick, Stock } from './types';

/** A leftover at least this long goes back in the rack: a foot, or 300 mm. */
export const WORTH_KEEPING = 300 / MM_PER_INCH;

/** A pipe's stock until the user picks some. */
export function firstStock({ lengths, lastStick }: Display & { lastStick?: number | null }): Stock {
  const [stick, kerf] = lengths === 'mm' ? [6000 / MM_PER_INCH, 3 / MM_PER_INCH] : [240, 1 / 8];
  return { stick: lastStick ?? stick, otherSticks: [], drops: [], kerf, trim: 0 };
}

export const isStarted = ({ cuts }: Stick) => cuts.some(({ sawn }) => sawn);

/** A stick as it stands now, without the cuts that are only planned. */
export const asSawn = (stick: Stick): Stick => ({
  ...stick,
  cuts: stick.cuts.filter(({ sawn }) => sawn),
});

/** What remains once all of a stick's cuts are made. */
export const leftOf = ({ length, trim, kerf, cuts }: Stick) =>
  Math.max(
    0,
    cuts.reduce((rest, cut) => rest - cut.length - kerf, length - trim),
  );

/** Where each cut lies along its stick, as shares of the stick's length. */
export function spansOf({
  cuts,
  length,
  kerf,
  trim,
}: Stick): (PlacedCut & { start: number; share: number })[] {
  let next = trim;
  return cuts.map((cut) => {
    const start = next;
    next += cut.length + kerf;
    return { ...cut, start: start / length, share: cut.length / length };
  });
}

export const startedDrops = (sticks: Stick[]) =>
  sticks.filter((stick) => stick.drop && isStarted(stick)).map(({ length }) => length);

/** The drops that no piece has been sawn from. */
export const wholeDrops = ({ drops }: Stock, sticks: Stick[]) =>
  startedDrops(sticks).reduce(
    (rest, used) => rest.filter((_, i) => i !== rest.indexOf(used)),
    drops,
  );

/** False once all its pieces have left the list, and only scrap is left of it. */
export const isOfUse = (stick: Stick) =>
  stick.cuts.some(({ copy }) => copy !== null) || (!stick.spent && leftOf(stick) >= WORTH_KEEPING);
