import { dot, invalid, ok, type Result } from '../calc';
import { fitEnd, groupOf, type Part, type Setting } from '../catalog';
import {
  kindsOf,
  MAX_KINDS,
  MAX_LEGS,
  WAY,
  WAYS,
  type Leg,
  type Spool,
  type Step,
  type TeePlace,
  type Way,
} from './types';

export const stepOf = (way: Way): Step => ({ way, inches: null, feet: false });

export const nextLegId = ({ legs }: Spool) => Math.max(0, ...legs.map(({ id }) => id)) + 1;

export const isInLine = (a: Way, b: Way) => dot(WAY[a], WAY[b]) !== 0;

export const withLeg = (spool: Spool, id: number, change: (leg: Leg) => Partial<Leg>): Spool => ({
  ...spool,
  legs: spool.legs.map((leg) => (leg.id === id ? { ...leg, ...change(leg) } : leg)),
});

export const withStep = (spool: Spool, id: number, at: number, patch: Partial<Step>) =>
  withLeg(spool, id, ({ steps }) => ({
    steps: steps.map((step, i) => (i === at ? { ...step, ...patch } : step)),
  }));

/** The last leg of the line that a leg is on, or with no such leg, of the last line. */
export function endOfLine({ legs }: Spool, id?: number) {
  const from = legs.findIndex((leg) => leg.id === id);
  return legs.find((_, i) => from >= 0 && i >= from && legs[i + 1]?.branchOf) ?? legs.at(-1);
}

export function addLeg(spool: Spool, way: Way, after?: Leg, branchOf?: TeePlace): Spool {
  const legs = [...spool.legs];
  const at = after ? legs.findIndex(({ id }) => id === after.id) + 1 : legs.length;
  legs.splice(at, 0, { id: nextLegId(spool), steps: [stepOf(way)], branchOf });
  return { ...spool, legs };
}

/** A way square to these legs, for a new one beside them to start in. */
export const wayAcross = (...legs: (Leg | undefined)[]) =>
  WAYS.find((way) => legs.every((leg) => !leg?.steps.some((step) => isInLine(step.way, way)))) ??
  'up';

/** A branch follows its tee from one leg's start to another's. */
const offTheStartOf = (from: number, to: number, leg: Leg): Leg =>
  leg.branchOf?.leg === from && leg.branchOf.end === 'start'
    ? { ...leg, branchOf: { ...leg.branchOf, leg: to } }
    : leg;

/** A new leg takes the place of this one's start, with the parts and the tee that are there. */
export const insertBefore = (spool: Spool, id: number): Spool => ({
  ...spool,
  legs: spool.legs.flatMap((leg, i) => {
    const { start, size, branchOf, ...rest } = leg;
    const steps = [stepOf(wayAcross(leg, spool.legs[i - 1]))];
    if (leg.id === id) return [{ id: nextLegId(spool), steps, start, size, branchOf }, rest];
    return offTheStartOf(id, nextLegId(spool), leg);
  }),
});

/** The next leg of its line takes over its start, unless that has one of its own. A branch whose tee goes, goes too. */
export function deleteLeg(spool: Spool, id: number): Spool {
  const [deleted, next] = spool.legs.slice(spool.legs.findIndex((leg) => leg.id === id));
  const heir = next?.branchOf ? undefined : next;
  const gone = new Set([id]);
  let orphaned = false;
  const legs = spool.legs
    .map((leg) => (heir && !heir.start ? offTheStartOf(id, heir.id, leg) : leg))
    .flatMap((leg) => {
      if (leg.branchOf) orphaned = gone.has(leg.branchOf.leg);
      if (orphaned) gone.add(leg.id);
      if (gone.has(leg.id)) return [];
      const { start, size } = leg.start ? leg : (deleted ?? leg);
      return leg === heir ? { ...leg, start, size, branchOf: deleted?.branchOf } : leg;
    });
  return { ...spool, legs };
}

/**
 * A leg's start, with the size of pipe that follows from it. Parts are picked from the pipe outward,
 * so a reducer picked on the `incoming` size is meant the other way round.
 */
export function startOf(
  parts: Part[],
  setting: Setting,
  incoming: string | null,
): Pick<Leg, 'start' | 'size'> {
  const reducer = parts.find((part) => groupOf(part) === 'reducer');
  if (reducer?.kind !== 'fitting' || !incoming) return { start: parts, size: undefined };
  if (setting.pipe.size !== incoming || fitEnd(parts, setting).open?.size === incoming)
    return { start: parts, size: setting.pipe.size ?? undefined };
  return {
    size: reducer.other,
    start: parts.map((part) => (part === reducer ? { ...reducer, other: incoming } : part)),
  };
}

export function withinLimits(spool: Spool): Result<Spool> {
  if (spool.legs.length > MAX_LEGS)
    return invalid(`A spool holds ${MAX_LEGS} legs. Start another for the rest`);
  return kindsOf(spool).size > MAX_KINDS
    ? invalid(`A spool holds ${MAX_KINDS} kinds of part. Start another for the rest`)
    : ok(spool);
}
