import { pipeKey } from '../catalog';
import { needsPlanning, NO_PLAN, noteUnplaced, unplacedOf, type PipeGroup } from './groups';
import { planInSteps } from './planner/plan';
import { asSawn, isStarted, leftOf, wholeDrops } from './sticks';
import { countUncut, type CutList, type PlacedCut, type Plan, type Stick } from './types';

/** Counts up from 1, past the numbers that are taken. */
function numbering(taken: (number | null)[]) {
  const used = new Set(taken);
  let last = 0;
  return () => {
    while (used.has(++last));
    return last;
  };
}

/** Plans what is still to cut. A started stick keeps its sawn pieces and its number, and the rest of it is stock. */
export function* planGroup(group: PipeGroup): Generator<void, Plan> {
  const { pieces, stock } = group;
  const started = group.sticks.filter(isStarted).map(asSawn);
  const sawn = started.flatMap(({ cuts }) => cuts);
  const cuts = unplacedOf({ pieces, sticks: started }).flatMap(({ number, length, quantity }) =>
    Array.from({ length: quantity }, () => ({ number, length })),
  );
  const remains = started.filter((stick) => !stick.spent && leftOf(stick) > 0);
  const found = yield* planInSteps({
    ...stock,
    cuts: cuts.map(({ length }) => length),
    drops: [...remains.map(leftOf), ...wholeDrops(stock, started)],
  });

  const copies = new Map<number, () => number>();
  const place = ({ number, length }: (typeof cuts)[number]): PlacedCut => {
    const next =
      copies.get(number) ?? numbering(sawn.map((cut) => (cut.number === number ? cut.copy : null)));
    copies.set(number, next);
    return { number, length, copy: next(), sawn: false };
  };
  const nextStick = numbering(started.map(({ number }) => number));
  const sticks: Stick[] = [...started];
  found.from.forEach(({ length, drop }, i) => {
    const placed = (found.sticks[i] ?? []).flatMap((index) => cuts[index] ?? []).map(place);
    const at = drop ? remains.findIndex((stick) => leftOf(stick) === length) : -1;
    if (at >= 0) remains.splice(at, 1)[0]?.cuts.push(...placed);
    else
      sticks.push({
        number: nextStick(),
        length,
        drop,
        kerf: stock.kerf,
        trim: drop ? 0 : stock.trim,
        cuts: placed,
      });
  });

  sticks.sort((a, b) => a.number - b.number);
  const least = !found.proven ? null : started.length > 0 ? 'given' : 'outright';
  return { sticks, least, unplaced: noteUnplaced({ pieces, sticks }) };
}

export const withPlan = (list: CutList, key: string, change: (plan: Plan) => Plan): CutList => ({
  ...list,
  plans: { ...list.plans, [key]: change(list.plans[key] ?? NO_PLAN) },
});

/** A pipe with more pieces than this is planned only in slices, as all at once would hold up a tap. */
const PLANNED_AT_ONCE = 200;

/** The list with one pipe's plan brought up to date on the spot, if it is small enough. */
export function plannedNow(list: CutList, group?: PipeGroup): CutList {
  if (!group || !needsPlanning(group) || countUncut(group.pieces) > PLANNED_AT_ONCE) return list;
  const steps = planGroup(group);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return withPlan(list, group.key, () => value);
  }
}

/** Brings the plans into line with pieces that have changed. What was sawn stays on its stick. */
export function settlePlans(list: CutList): CutList {
  const pieces = new Map(
    list.pieces.map((piece) => [piece.number, { ...piece, uncut: piece.quantity - piece.cut }]),
  );
  const settle = (key: string, plan: Plan): Plan => {
    let { unplaced } = plan;
    const keep = (cut: PlacedCut): PlacedCut[] => {
      const piece = pieces.get(cut.number);
      const same = cut.copy !== null && piece?.length === cut.length && pipeKey(piece.pipe) === key;
      if (same && piece[cut.sawn ? 'cut' : 'uncut']-- > 0) return [cut];
      if (!cut.sawn) unplaced = null;
      return cut.sawn ? [{ ...cut, copy: null }] : [];
    };
    const sticks = plan.sticks
      .map((stick) => ({ ...stick, cuts: stick.cuts.flatMap(keep) }))
      .filter(({ cuts }) => cuts.length > 0);
    return { ...plan, sticks, unplaced };
  };
  const plans = Object.entries(list.plans).map(([key, plan]) => [key, settle(key, plan)] as const);
  return {
    ...list,
    plans: Object.fromEntries(plans.filter(([, { sticks }]) => sticks.length > 0)),
  };
}

/** Gives up what is left of a pipe's started sticks, so that the rest is planned on new ones. */
export const withoutLeftovers = (list: CutList, key: string) =>
  withPlan(list, key, ({ sticks }) => ({
    ...NO_PLAN,
    sticks: sticks.filter(isStarted).map((stick) => ({ ...asSawn(stick), spent: true })),
  }));
