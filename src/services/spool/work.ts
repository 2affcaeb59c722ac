import {
  andThen,
  answerOf,
  cross,
  cutLength,
  degrees,
  dot,
  HAIR,
  incomplete,
  invalid,
  leastTravel,
  lengthOf,
  ok,
  withHint,
  type Cut,
  ORIGIN,
  reversed,
  type Result,
} from '../calc';
import {
  canJoin,
  FAMILY,
  faultOf,
  fitEnd,
  gapAt,
  type End,
  type Part,
  type PipeSetup,
} from '../catalog';
import { leastInWords } from '../solvers';
import { stepOf } from './edits';
import { SLACK } from './joints';
import { doublesBack, portsTaken, routeLeg, type Routed, type Shop } from './route';
import { WAY, WAYS, LEG_ENDS, type Spool, type TeePlace } from './types';

export { isSideways } from './route';

export interface WorkedLeg {
  route: Routed;
  /** The leg that carries its line on. */
  next?: Routed;
  pipe: PipeSetup | null;
  ends: [End, End];
  /** Center to center. */
  length: number | null;
  /** Null where its fittings join with no pipe between them. */
  cut: Result<Cut | null>;
}

/** An end that is welded straight to the next leg's. The two legs give up half the gap each. */
function butted(end: End, { family, ...gaps }: Spool['pipe']): End {
  const half = gapAt(FAMILY[family].joint, gaps) / 2;
  return end.parts.length > 0 ? { ...end, takeout: end.takeout + half } : { ...end, gap: half };
}

function fittingToFitting([a, b]: [End, End]): Pick<WorkedLeg, 'length' | 'cut'> {
  const [one, other = one] = [a, b].flatMap(({ parts }) => parts[0] ?? []);
  if (!one || !other) return { length: null, cut: invalid('Fitting to fitting needs a fitting') };
  if (canJoin(one.near, other.near))
    return { length: a.takeout + b.takeout + Math.min(a.gap, b.gap), cut: ok(null) };
  if (!a.shortest && !b.shortest && !(a.depth && b.depth))
    return {
      length: null,
      cut: invalid('No shortest piece is listed for these ends', 'Type its length'),
    };
  const length = leastTravel(a, b);
  return { length, cut: cutLength(length, a, b) };
}

function workLeg(
  route: Routed,
  next: Routed | undefined,
  spool: Spool,
  { saved, display }: Shop,
): WorkedLeg {
  const { leg, size } = route;
  const [own, onward] = [answerOf(route.joint), next && answerOf(next.joint)];
  const endOf = (picked: Part[] = [], added: Part[] = [], isButted = false) => {
    const end = fitEnd([...picked, ...added], { pipe: { ...spool.pipe, size }, saved });
    return isButted ? butted(end, spool.pipe) : end;
  };
  const ends: [End, End] = [
    endOf(leg.start, own?.after, own?.butted),
    endOf(leg.end, onward?.before, onward?.butted),
  ];
  const worked = {
    route,
    next,
    ends,
    pipe: size ? { ...spool.pipe, size } : null,
    length: leg.tight ? null : answerOf(route.typed),
  };

  const fault = size && ends.map((end) => faultOf(end, display)).find(Boolean);
  // Its far end waits for a joint that could not be made, unless its own parts close it.
  const waits =
    next?.joint.status === 'invalid' &&
    !doublesBack(next) &&
    ends[1].parts.at(-1)?.point !== 'center' &&
    ends[1].open &&
    ends[1].open.joint !== 'face';
  if (route.joint.status === 'invalid') return { ...worked, cut: route.joint };
  if (fault) return { ...worked, cut: invalid(fault) };
  if (waits) return { ...worked, cut: invalid(`It waits for its joint with leg ${next.number}`) };
  if (!size) return { ...worked, cut: incomplete };
  if (leg.tight && route.typed.status !== 'invalid')
    return { ...worked, ...fittingToFitting(ends) };
  const cut = andThen(route.typed, (length) =>
    withHint(cutLength(length, ...ends), () => leastInWords('length', ...ends, display)),
  );
  return {
    ...worked,
    cut: cut.status === 'invalid' && cut.hint ? { ...cut, reason: 'Too tight' } : cut,
  };
}

/** Every leg's ends and cut. Given how it stood `before`, in the same pipe and shop, only what changed is worked again. */
export function workSpool(spool: Spool, shop: Shop, before: WorkedLeg[] = []): WorkedLeg[] {
  const routes: Routed[] = [];
  for (const [i, leg] of spool.legs.entries()) {
    const [was, parent] = [before[i]?.route, routes.at(-1)];
    const holds =
      was?.leg === leg &&
      !leg.branchOf &&
      was.parent?.leg === parent?.leg &&
      was.parent?.size === parent?.size &&
      String(was.parent?.axis) === String(parent?.axis);
    routes.push(holds ? was : routeLeg(leg, routes, spool, shop));
  }
  return routes.map((route, i) => {
    const next = routes[i + 1]?.leg.branchOf ? undefined : routes[i + 1];
    const was = before[i];
    return was?.route === route && was.next === next ? was : workLeg(route, next, spool, shop);
  });
}

/** From the plane of a leg's first bend to that of its second, clockwise as seen along it. Null where that is square. */
export function rollOf({ route: { parent, axis }, next }: WorkedLeg): number | null {
  if (!parent || !next) return null;
  const [first, second] = [cross(parent.axis, axis), cross(axis, next.axis)];
  if (Math.min(lengthOf(first), lengthOf(second)) < HAIR) return null;
  const roll = degrees(Math.atan(dot(cross(first, second), axis) / dot(first, second)));
  return Math.abs(roll) > SLACK && Math.abs(roll) < 90 - SLACK ? roll : null;
}

/** The tees on a leg that have an outlet free for a branch. */
export const freeTees = (all: WorkedLeg[], { route, ends }: WorkedLeg): TeePlace[] =>
  LEG_ENDS.flatMap((end, i) =>
    (ends[i]?.parts ?? []).flatMap(({ shape, index }) => {
      if (shape !== 'tee' || index === null || !route.leg[end]?.[index]) return [];
      const place = { leg: route.leg.id, end, index };
      const taken = portsTaken(
        all.map((each) => each.route),
        route,
        place,
      );
      return [0, 1].every((port) => taken.includes(port)) ? [] : place;
    }),
  );

/** A way that a new branch can leave one of a leg's tees by, away from the leg that goes on from it. */
export function wayOffTee(spool: Spool, shop: Shop, legs: WorkedLeg[], branchOf: TeePlace) {
  const { route, next } = legs.find((each) => each.route.leg.id === branchOf.leg) ?? {};
  const onward =
    (branchOf.end === 'end' ? next?.axis : route?.parent && reversed(route.parent.axis)) ?? ORIGIN;
  const routes = legs.map((each) => each.route);
  return [...WAYS]
    .sort((a, b) => dot(WAY[a], onward) - dot(WAY[b], onward))
    .find(
      (way) =>
        routeLeg({ id: 0, steps: [stepOf(way)], branchOf }, routes, spool, shop).joint.status ===
        'ok',
    );
}
