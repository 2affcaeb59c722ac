import {
  along,
  answerOf,
  countOf,
  dot,
  formatFine,
  formatInches,
  formatLength,
  formatRun,
  ORIGIN,
  roundAsShown,
  type Display,
} from '../calc';
import {
  FAMILY,
  flangeOf,
  pipeName,
  sizeName,
  nameOnTheShelf,
  type Joint,
  type Placed,
} from '../catalog';
import type { Fact } from '../reference';
import { WAY, WAYS } from './types';
import type { WorkedLeg } from './work';

const JOINT_NAME: Record<Exclude<Joint, 'face'>, string> = {
  'butt-weld': 'butt weld',
  'socket-weld': 'socket weld',
  'slip-on': 'slip-on weld',
  threaded: 'threaded joint',
  socket: 'socket joint',
  grooved: 'grooved coupling',
  other: 'joint',
};

/** Sums by name, in the order first met. */
function totals(
  items: [name: string, amount: number][],
  write: (total: number) => string = String,
): Fact[] {
  const sums = new Map<string, number>();
  for (const [name, amount] of items) sums.set(name, (sums.get(name) ?? 0) + amount);
  return [...sums].map(([name, total]) => ({ name, figure: write(total) }));
}

const counted = (names: string[]) => totals(names.map((name) => [name, 1]));

/** A leg's parts in the order that the line meets them, less one that the leg beside it counts. */
function ownParts({ ends: [start, end], route, next }: WorkedLeg): Placed[] {
  const less = ({ parts }: typeof start, echoes: boolean) =>
    parts.slice(0, echoes ? -1 : undefined);
  return [
    ...less(start, answerOf(route.joint)?.echo === 'start').reverse(),
    ...less(end, next !== undefined && answerOf(next.joint)?.echo === 'end'),
  ];
}

function jointsOf({ ends, route, cut, pipe }: WorkedLeg) {
  const [start] = ends;
  const joints = [
    ...ends.flatMap(({ parts }) => parts.map(({ joint, near }) => ({ joint, size: near.size }))),
    ...(pipe && answerOf(route.joint)?.butted
      ? [{ joint: FAMILY[pipe.family].joint, size: start.open?.size }]
      : []),
  ];
  // With no pipe between its ends, their two joints are one.
  return joints
    .slice(cut.status === 'ok' && !cut.value ? 1 : 0)
    .flatMap(({ joint, size }) => (joint === 'face' || !size ? [] : { joint, size }));
}

/** The studs at each gasket. What is clamped between flanges takes longer ones, which no table here gives. */
function studsOf(parts: Placed[], display: Display) {
  return parts.flatMap(({ shape, near: { size, rating } }, i): [string, number][] => {
    const flange = shape === 'gasket' && size && rating ? flangeOf(size, rating) : undefined;
    if (!flange || parts[i - 1]?.shape === 'butterfly') return [];
    const length =
      parts[i + 1]?.shape === 'butterfly'
        ? ', measured through the valve'
        : ` × ${formatLength(flange.studLength, display)}`;
    return [[`Stud ${formatInches(flange.stud)}${length}`, flange.studs]];
  });
}

/** What to pull and what to weld. */
export function materialsOf(legs: WorkedLeg[], display: Display) {
  const parts = legs.flatMap(ownParts);
  const family = legs[0]?.ends[0].family ?? 'butt-weld';
  const fittings = parts.filter(({ shape }) => shape !== 'gasket');
  const joints = legs.flatMap(jointsOf);
  const lengths = legs.flatMap(({ cut, pipe, route }): [string, number][] => {
    const length = answerOf(cut)?.length;
    return length && pipe
      ? [[pipeName(pipe, display), roundAsShown(length + (route.leg.allowance ?? 0), display)]]
      : [];
  });
  const gaskets = parts.flatMap(({ shape, near: { size, rating, takeout } }) =>
    shape === 'gasket' && size
      ? `${sizeName(size, display)} gasket ${rating}, ${formatFine(takeout, display)} thick`
      : [],
  );
  const joint = joints.every((each) => JOINT_NAME[each.joint].endsWith('weld')) ? 'weld' : 'joint';
  return {
    summary: `${countOf(fittings.length, 'fitting')} · ${countOf(joints.length, joint)}`,
    pipe: totals(lengths, (inches) => formatRun(inches, display)),
    fittings: counted(fittings.map((part) => nameOnTheShelf(part, family, display))),
    bolting: [...counted(gaskets), ...totals(studsOf(parts, display))],
    jointsTitle: joint === 'weld' ? 'Welds' : 'Joints',
    joints: counted(
      joints.map((each) => `${sizeName(each.size, display)} ${JOINT_NAME[each.joint]}`),
    ),
  };
}

/** How far the end of the main line lies from its start. Nothing, until each of its legs has a length. */
export function tieIn(legs: WorkedLeg[], display: Display): Fact[] {
  const main = legs.slice(0, legs.findIndex(({ next }) => !next) + 1);
  if (main.some(({ length }) => length === null)) return [];
  const reach = main.reduce(
    (sum, { route, length }) => along(sum, route.axis, length ?? 0),
    ORIGIN,
  );
  return WAYS.flatMap((way, i) => {
    const inches = roundAsShown(dot(reach, WAY[way]), display);
    return inches > 0 || (inches === 0 && i % 2 === 0)
      ? {
          name: way.replace(/^./, (first) => first.toUpperCase()),
          figure: formatLength(inches, display),
        }
      : [];
  });
}
