import {
  along,
  angleBetween,
  answerOf,
  dot,
  formatAngle,
  HAIR,
  incomplete,
  invalid,
  lengthOf,
  offsetAtAngle,
  ok,
  ORIGIN,
  radians,
  reversed,
  roundTo,
  unit,
  type Display,
  type Result,
  type Vector,
} from '../calc';
import {
  elbowFor,
  fitEnd,
  noFittingAt,
  type MyFitting,
  type Part,
  type PipeSetup,
} from '../catalog';
import { elbowAngle } from '../solvers';
import { join, SLACK, type Joining } from './joints';
import { WAY, type Leg, type Spool } from './types';

export interface Shop {
  saved: MyFitting[];
  display: Display;
}

/** A leg in its place in the run: which way it goes, and how it joins what comes before it. */
export interface Routed {
  leg: Leg;
  /** Counted from 1. */
  number: number;
  /** The leg that it follows or branches from. */
  parent?: Routed;
  axis: Vector;
  /** As typed, or why what was typed makes no leg. */
  typed: Result<number>;
  size: string | null;
  joint: Result<Joining>;
  turn: number;
  /** The pipe and angle of an elbow that has to be measured. */
  unlisted?: { pipe: PipeSetup; angleDeg: number };
}

export const doublesBack = ({ turn }: Pick<Routed, 'turn'>) => turn > 180 - SLACK;

const typedVector = ({ steps }: Leg) =>
  steps.reduce((sum, { way, inches }) => along(sum, WAY[way], inches ?? 0), ORIGIN);

/** Whether a leg goes only sideways of the one before it, so that an angle can supply its run. */
export const isSideways = ({ steps }: Leg, parent?: Routed) =>
  parent !== undefined && steps.every(({ way }) => Math.abs(dot(WAY[way], parent.axis)) < HAIR);

function courseOf(leg: Leg, parent?: Routed): Pick<Routed, 'axis' | 'typed'> {
  const isBlank = lengthOf(typedVector(leg)) === 0;
  const typed = isBlank ? WAY[leg.steps[0]?.way ?? 'north'] : typedVector(leg);
  const run = (leg.angleDeg && answerOf(offsetAtAngle(lengthOf(typed), leg.angleDeg))?.run) ?? 0;
  const whole = along(typed, parent?.axis ?? ORIGIN, run);
  if (run && !isSideways(leg, parent))
    return {
      axis: unit(typed),
      typed: invalid('Its angle gives no run, as it is not square to the leg before it'),
    };
  return { axis: unit(whole), typed: isBlank ? incomplete : ok(lengthOf(whole)) };
}

const changesSize = (parts: Part[]) => parts.some((part) => 'other' in part && part.other);
const isOffset = ({ axis }: Pick<Routed, 'axis'>) =>
  !axis.some((share) => Math.abs(share) > 1 - HAIR);

/** The ports of a picked tee that the line through it, and its branches, have taken. */
export function portsTaken(
  routed: Routed[],
  host: Routed,
  { end, index }: NonNullable<Leg['branchOf']>,
) {
  const portOf = (each?: Routed) => each && answerOf(each.joint)?.port;
  const neighbor =
    end === 'start'
      ? host
      : routed.find(({ parent, leg }) => parent?.leg === host.leg && !leg.branchOf);
  const branches = routed.filter(
    ({ parent, leg: { branchOf } }) =>
      parent?.leg === host.leg && branchOf?.end === end && branchOf.index === index,
  );
  return [index + 1 < (host.leg[end]?.length ?? 0) ? 0 : portOf(neighbor), ...branches.map(portOf)];
}

export function routeLeg(
  leg: Leg,
  earlier: Routed[],
  { pipe }: Pick<Spool, 'pipe'>,
  { saved, display }: Shop,
): Routed {
  const { branchOf } = leg;
  const parent = branchOf ? earlier.find((each) => each.leg.id === branchOf.leg) : earlier.at(-1);
  const course = courseOf(leg, parent);
  const outward = parent && (branchOf?.end === 'start' ? reversed(parent.axis) : parent.axis);
  const turn = outward ? roundTo(angleBetween(outward, course.axis), 10) : 0;
  const routed: Routed = {
    leg,
    parent,
    turn,
    ...course,
    number: earlier.length + 1,
    size: null,
    joint: incomplete,
  };

  const picked =
    (branchOf ? parent?.leg[branchOf.end]?.slice(0, branchOf.index + 1) : parent?.leg.end) ?? [];
  const on = (size: string | null) => ({ pipe: { ...pipe, size }, saved });
  const before = fitEnd(picked, on(parent?.size ?? null));
  if (!parent && !branchOf) return { ...routed, size: leg.size ?? pipe.size };
  if (parent && (!parent.size || before.fault))
    return pipe.size
      ? {
          ...routed,
          size: changesSize(picked) ? null : parent.size,
          joint: invalid(`Mend leg ${parent.number} first`),
        }
      : routed;
  if (
    !parent ||
    (branchOf && before.parts.find(({ index }) => index === branchOf.index)?.shape !== 'tee')
  )
    return { ...routed, joint: invalid('The tee that it branched from is gone') };

  const elbow = (size: string) => {
    if (turn > 90 + SLACK)
      return invalid(`It turns ${formatAngle(turn)}, which is more than one elbow makes`);
    const travel = Math.max(
      0,
      ...[parent, course].filter(isOffset).map(({ typed }) => answerOf(typed) ?? 0),
    );
    const offset = {
      angleDeg: turn,
      offset: travel * Math.sin(radians(turn)),
      run: travel * Math.cos(radians(turn)),
    };
    const slot = {
      pipe: { ...pipe, size },
      angleDeg: elbowAngle(offset, { ...pipe, size }, saved, display),
    };
    const part = elbowFor(slot.pipe, slot.angleDeg, saved);
    if (!part) routed.unlisted = slot;
    return part ? ok(part) : invalid(noFittingAt(slot.pipe, slot.angleDeg, display));
  };
  routed.joint = doublesBack(routed)
    ? invalid(`It doubles back on leg ${parent.number}`)
    : join(before, leg, {
        turn,
        elbow,
        on,
        taken: branchOf && portsTaken(earlier, parent, branchOf),
      });
  routed.size =
    answerOf(routed.joint)?.size ?? leg.size ?? (changesSize(picked) ? null : parent.size);
  return routed;
}
