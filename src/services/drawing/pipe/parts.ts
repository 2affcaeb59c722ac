import { along, ORIGIN, radians, reversed, type Vector } from '../../calc';
import { isWye, steelPipe, type Joint, type Port, type Shape } from '../../catalog';
import { sample, type Point } from '../geometry';
import { bend, lathe, type Material, type Solid } from './solids';

type PortLook = Pick<Port, 'joint' | 'turn'> & Partial<Pick<Port, 'size'>>;

/** As much of a part as it takes to draw it. */
export interface PartLook {
  shape: Shape;
  near: PortLook;
  others: PortLook[];
}

/** Where a part goes: its near end, the way out from the pipe, and the side that it turns or opens to. */
export interface Seat {
  at: Vector;
  axis: Vector;
  side: Vector;
  radius: number;
}

export const elbowLook = (turn: number, joint: Joint): PartLook => ({
  shape: 'elbow',
  near: { joint, turn: 0 },
  others: [{ joint, turn }],
});

// Parts are drawn to be recognized, and not to scale. Every size here is in radii of the pipe.
const HUB = 0.85;
const FLANGE = { radius: 2.1, thickness: 0.55 };
const REACH: Record<Exclude<Shape, 'elbow' | 'tee'>, number> = {
  reducer: 2.4,
  cap: 1.4,
  'weld-neck': 1.9,
  'slip-on': 1.15,
  'stub-end': 2.1,
  gasket: 0.32,
  coupling: 1.1,
  union: 1.4,
  gate: 4.4,
  globe: 5,
  check: 5,
  ball: 4.4,
  butterfly: 1.1,
  block: 2.2,
};

const hasHub = ({ joint }: PortLook) => ['socket', 'socket-weld', 'threaded'].includes(joint);

/** From a part's near end to the point that it is measured to. */
export function reachOf(part: PartLook): number {
  const hub = hasHub(part.near) ? HUB : 0;
  if (part.shape === 'tee') return (isWye(part) ? 2.9 : 1.8) + hub * 0.6;
  if (part.shape !== 'elbow') return REACH[part.shape];
  const turn = radians(Math.min(100, Math.abs(part.others[0]?.turn ?? 90)));
  return Math.max(0.75, (hub ? 1.5 : 2.4) * Math.tan(turn / 2)) + hub;
}

/** From its near end to where the next part starts. */
const lengthOf = (part: PartLook) =>
  reachOf(part) * (['tee', 'coupling', 'union'].includes(part.shape) ? 2 : 1);

/** How much wider a port is drawn than the near one. */
export const widening = (near: Pick<PortLook, 'size'>, port?: Pick<PortLook, 'size'>) =>
  near.size && port?.size
    ? Math.min(1.4, Math.max(0.66, (steelPipe(port.size).od / steelPipe(near.size).od) ** 1.2))
    : 1;

/** Tools that work in radii of the pipe, from a point and along an axis. */
function bench(at: Vector, axis: Vector, radius: number) {
  const turn = (profile: Point[], material?: Material) =>
    lathe(
      at,
      axis,
      profile.map(([distance, wide]) => [distance * radius, wide * radius]),
      material,
    );
  const drum = (from: number, to: number, wide: number, material?: Material) =>
    turn(
      [
        [from, wide],
        [to, wide],
      ],
      material,
    );
  return { turn, drum };
}

/** What shows of a joint at a port that opens along `outward`: a weld, a hub, threads or a clamp. */
function jointMarks(port: PortLook, at: Vector, outward: Vector, radius: number): Solid[] {
  const { drum } = bench(at, outward, radius);
  const marks: Partial<Record<Joint, () => Solid[]>> = {
    'butt-weld': () => [drum(-0.1, 0.1, 1.06, 'weld')],
    'slip-on': () => [drum(0, 0.2, 1.14, 'weld')],
    'socket-weld': () => [drum(-HUB, 0, 1.32), drum(0, 0.2, 1.14, 'weld')],
    socket: () => [drum(-HUB, 0, 1.24)],
    threaded: () => [
      drum(-HUB * 0.6, 0, 1.34),
      ...[0.2, 0.45, 0.7].map((out) => drum(out, out + 0.02, 1, 'weld')),
    ],
    grooved: () => [drum(-0.4, 0.4, 1.36, 'gasket')],
  };
  return marks[port.joint]?.() ?? [];
}

/** A body that swells to `wide` between two ends of pipe size. */
const swelling = (from: number, to: number, wide: number): Point[] =>
  sample(8, (share) => [from + (to - from) * share, 1 + (wide - 1) * Math.sin(share * Math.PI)]);

function valve(shape: Shape, { at, axis, side, radius }: Seat, length: number): Solid[] {
  const { turn, drum } = bench(at, axis, radius);
  const center = along(at, axis, (length * radius) / 2);
  const top = bench(center, side, radius);
  const handle = (up: number, from: number, to: number) =>
    bench(along(center, side, up * radius), axis, radius).drum(from, to, 0.17, 'gasket');
  const wheel = (up: number) => [
    top.drum(1, up, 0.15),
    top.drum(up - 0.14, up + 0.14, 1.3, 'gasket'),
  ];
  if (shape === 'butterfly')
    return [top.drum(1, 2.9, 0.25), handle(2.9, -0.3, 2.2), drum(0, length, 1.75)];

  const [from, to] = [FLANGE.thickness, length - FLANGE.thickness];
  const works: Partial<Record<Shape, Solid[]>> = {
    gate: [
      ...wheel(3.5),
      top.drum(0, 2.3, 0.55),
      top.drum(1.6, 1.9, 0.85),
      turn([
        [from, 1.45],
        [length / 2, 0.7],
        [to, 1.45],
      ]),
    ],
    globe: [...wheel(3.3), top.drum(1, 2.3, 0.6), turn(swelling(from, to, 1.75))],
    check: [top.drum(0, 1.8, 1.05), top.drum(1.7, 2.1, 1.35), turn(swelling(from, to, 1.3))],
    ball: [
      top.drum(1, 2.5, 0.25),
      handle(2.5, -0.3, 3),
      drum(from, to, 1),
      turn(swelling(from + 0.5, to - 0.5, 1.6)),
    ],
  };
  return [...(works[shape] ?? []), drum(0, from, FLANGE.radius), drum(to, length, FLANGE.radius)];
}

function straightBody({ shape, near, others }: PartLook, seat: Seat, reach: number): Solid[] {
  // A mating flange is the same one, turned round.
  const { turn, drum } =
    near.joint === 'face'
      ? bench(along(seat.at, seat.axis, reach * seat.radius), reversed(seat.axis), seat.radius)
      : bench(seat.at, seat.axis, seat.radius);
  const back = reach - FLANGE.thickness;
  const far = widening(near, others[0]);
  switch (shape) {
    case 'reducer':
      return [
        turn([
          [0, 1],
          [0.5, 1],
          [reach - 0.5, far],
          [reach, far],
        ]),
      ];
    case 'cap':
      return [
        turn([
          [0, 1],
          ...sample(6, (share): Point => [
            0.6 + 0.8 * Math.sin((share * Math.PI) / 2),
            Math.cos((share * Math.PI) / 2),
          ]),
        ]),
      ];
    case 'weld-neck':
      return [
        turn([
          [0, 1],
          [0.3, 1],
          [back, 1.45],
        ]),
        drum(back, reach, FLANGE.radius),
      ];
    case 'slip-on':
      return [drum(0, back, 1.35), drum(back, reach, FLANGE.radius)];
    case 'stub-end':
      return [
        drum(0, back, 1),
        drum(back - 0.5, back, FLANGE.radius),
        drum(back, reach, 1),
        drum(reach - 0.25, reach, 1.6),
      ];
    case 'gasket':
      return [drum(0, reach, 1.7, 'gasket')];
    case 'coupling':
      return [drum(0, 2 * reach, 1.2)];
    case 'union':
      return [drum(0, 2 * reach, 1.2), drum(reach - 0.55, reach + 0.55, 1.7)];
    case 'block':
      return [drum(0, reach, 1.3)];
    default:
      return valve(shape, seat, reach);
  }
}

/** One part, with the joint at its near end. The `last` of a stack also shows the joint straight on. */
export function drawPart(part: PartLook, seat: Seat, last = true): Solid[] {
  const { at, axis, side, radius } = seat;
  const reach = reachOf(part);
  const center = along(at, axis, reach * radius);
  const wayOut = ({ turn }: PortLook) =>
    along(along(ORIGIN, axis, Math.cos(radians(turn))), side, Math.sin(radians(turn)));
  const girth = hasHub(part.near) ? 1.08 : 1;
  const arm = (port: PortLook, way: Vector, from: number) =>
    bench(center, way, radius).drum(from, reach, girth * widening(part.near, port));
  const [first = part.near, second = first] = part.others;

  let body: Solid[];
  if (part.shape === 'elbow') {
    const straight = hasHub(part.near) ? HUB * 0.6 : 0;
    body = [bend(center, axis, wayOut(first), (reach - straight) * radius, radius * girth)];
  } else if (part.shape === 'tee') {
    const branch =
      first.turn === 0 ? arm(second, wayOut(second), 0.6) : arm(part.near, reversed(axis), 0.6);
    body = [branch, arm(first, wayOut(first), -reach)];
  } else body = straightBody(part, seat, reach);

  const beyond = lengthOf(part) > reach || part.shape === 'elbow' ? reach : 0;
  return [
    ...body,
    ...jointMarks(part.near, at, reversed(axis), radius),
    ...part.others
      .filter(({ turn }) => last || turn !== 0)
      .flatMap((port) =>
        jointMarks(
          port,
          along(center, wayOut(port), beyond * radius),
          wayOut(port),
          radius * widening(part.near, port),
        ),
      ),
  ];
}

/** Where each part of a stack starts and how wide it is, and how far the stack reaches, all in radii. */
export function measureStack(parts: PartLook[]) {
  let [start, wide, reach] = [0, 1, 0];
  const places = parts.map((part) => {
    const place = { part, start, wide };
    reach = start + reachOf(part) * wide;
    start += lengthOf(part) * wide;
    wide *= widening(
      part.near,
      part.others.find(({ turn }) => turn === 0),
    );
    return place;
  });
  return { places, reach };
}

/** A stack of parts, from the end of the pipe outward. Only the last turns toward `lastSide`. */
export const drawStack = (parts: PartLook[], seat: Seat, lastSide = seat.side): Solid[] =>
  measureStack(parts).places.flatMap(({ part, start, wide }, i) => {
    const last = i === parts.length - 1;
    const turns = part.shape === 'elbow' || part.shape === 'tee';
    const at = along(seat.at, seat.axis, start * seat.radius);
    return drawPart(
      part,
      { ...seat, at, side: last && turns ? lastSide : seat.side, radius: seat.radius * wide },
      last,
    );
  });
