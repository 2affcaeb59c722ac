import {
  along,
  answerOf,
  countOf,
  formatLength,
  HAIR,
  lengthOf,
  ORIGIN,
  reversed,
  type Display,
  type Vector,
} from '../calc';
import { LEG_ENDS, stepLength, WAY, type WorkedLeg } from '../spool';
import { between, fit, gapTo, inset, move, sample, sideOf, type Point } from './geometry';
import { beside, compose, label, lettered } from './labels';
import { squareTo } from './pipe/line';
import { drawStack, elbowLook, measureStack, reachOf, widening, type PartLook } from './pipe/parts';
import { flat, paint, tube } from './pipe/solids';
import { arrow, hairline, line, tint } from './strokes';
import { turnButtons } from './turns';
import type { Draw } from './types';

const [ACROSS, SLANT, RISE, TOWARD] = [
  Math.SQRT1_2,
  1 / Math.sqrt(6),
  Math.sqrt(2 / 3),
  1 / Math.sqrt(3),
];

/** East, north and up as they are seen from one of the four corners. From the first, north is up and to the right. */
export function isoView([east, north, up]: Vector, corner: number): Vector {
  if (corner > 0) return isoView([north, -east, up], corner - 1);
  return [
    (east + north) * ACROSS,
    (east - north) * SLANT - up * RISE,
    (east - north + up) * TOWARD,
  ];
}

/** What the user measured has no shape of its own, so at a turn it is drawn as an elbow. */
const looksOf = ({ ends, route, next }: WorkedLeg) =>
  ends.map(({ parts }, i): PartLook[] => {
    const turn = (i ? next?.turn : route.turn) ?? 0;
    return parts.map((part) =>
      part.shape === 'block' && part === parts.at(-1) && turn > 1
        ? elbowLook(turn, part.near.joint)
        : part,
    );
  });

/** Where each leg lies, in radii of the first. An iso is not to scale: a long leg is only somewhat longer. */
function layOut(legs: WorkedLeg[]) {
  const longest = Math.max(1, ...legs.map(({ length }) => length ?? 0));
  const placed: {
    worked: WorkedLeg;
    from: Vector;
    to: Vector;
    wide: number;
    stacks: PartLook[][];
  }[] = [];
  for (const worked of legs) {
    const { axis, leg, parent, size } = worked.route;
    const host = placed.find((each) => each.worked.route.leg === parent?.leg);
    let from = host?.to ?? ORIGIN;
    if (host && leg.branchOf) {
      const [atStart, { index }] = [leg.branchOf.end === 'start', leg.branchOf];
      const { places, reach } = measureStack(host.stacks[atStart ? 0 : 1] ?? []);
      const tee =
        places[host.worked.ends[atStart ? 0 : 1].parts.findIndex((part) => part.index === index)];
      const inward = tee ? (reach - tee.start - reachOf(tee.part) * tee.wide) * host.wide : 0;
      from = along(
        atStart ? host.from : host.to,
        host.worked.route.axis,
        atStart ? inward : -inward,
      );
    }
    const stacks = looksOf(worked);
    const wide = widening({ size: legs[0]?.route.size }, { size });
    const taken = stacks.reduce((sum, stack) => sum + measureStack(stack).reach * wide, 0);
    const pipe = leg.tight ? 0 : 3 + 13 * Math.sqrt((worked.length ?? longest / 4) / longest);
    placed.push({ worked, from, wide, stacks, to: along(from, axis, taken + pipe) });
  }
  return placed;
}

/** The level triangle and the upright one that show how an offset leg goes. */
function triangles(from: Vector, to: Vector): Vector[][] {
  const below: Vector = [to[0], to[1], from[2]];
  const isOpen = (corners: Vector[]) =>
    corners.every(
      (corner, i) => lengthOf(along(corner, corners.at(i - 1) ?? corner, -1)) > HAIR * 1e3,
    );
  return [
    [from, [to[0], from[1], from[2]] as const, below],
    [from, below, to],
  ].filter(isOpen);
}

const hatched = ([tip = [0, 0], a = tip, b = tip]: Point[]) => [
  tint([tip, a, b], 'offset'),
  hairline([tip, a, b, tip]),
  ...sample(7, (share) =>
    line([between(tip, a, share), between(tip, b, share)], 'outline', 0.7),
  ).slice(1, -1),
];

/** A spool's iso. The `open` leg alone is yellow, if there is one. */
export const drawSpool =
  (legs: WorkedLeg[], corner: number, display: Display, open?: number): Draw =>
  (frame) => {
    const placed = layOut(legs);
    const seen = (vector: Vector) => isoView(vector, corner);
    const reach = placed.flatMap(({ from, to, stacks }) => {
      const clear = stacks.flat().some(({ others }) => others[0]?.joint === 'face') ? 4.4 : 3.4;
      return [from, to, ...triangles(from, to).flat()].flatMap((point) =>
        [-1, 1].map((way) => move(flat(seen(point)), [clear, clear], way)),
      );
    });
    const { place, scale } = fit(reach, inset(frame, [4, 42, 4, 42]), 9);
    const at = (point: Vector): Vector => [...place(flat(seen(point))), seen(point)[2] * scale];

    const drawn = placed.map(({ worked, stacks, wide, ...span }) => {
      const { route, next, cut, length } = worked;
      const [from, to, axis, radius] = [at(span.from), at(span.to), seen(route.axis), scale * wide];
      const [near = 0, far = 0] = stacks.map((stack) => measureStack(stack).reach * radius);
      const fittings = LEG_ENDS.flatMap((end, i) => {
        const outward = i ? axis : reversed(axis);
        const branch = legs.find(
          ({ route: { leg } }) => leg.branchOf?.leg === route.leg.id && leg.branchOf.end === end,
        )?.route.axis;
        const onward = i ? next?.axis : route.parent && reversed(route.parent.axis);
        const sideward = (...ways: (Vector | undefined)[]) =>
          [...ways, WAY.up, WAY.east]
            .map((way) => squareTo(outward, seen(way ?? ORIGIN)))
            .find((side) => lengthOf(side) > 0) ?? ORIGIN;
        const isEcho =
          answerOf((i ? next : route)?.joint ?? route.joint)?.echo === end && (!i || next);
        const seat = {
          at: i ? along(to, axis, -far) : along(from, axis, near),
          axis: outward,
          side: sideward(branch),
          radius,
        };
        return drawStack(
          (stacks[i] ?? []).slice(0, isEcho ? -1 : undefined),
          seat,
          sideward(onward, branch),
        );
      });
      const material =
        cut.status === 'invalid'
          ? 'faulty'
          : (open ?? route.leg.id) === route.leg.id
            ? 'cut'
            : 'pale';
      const run = lengthOf(along(to, from, -1)) - near - far;
      const [start, end] = [flat(from), flat(to)];
      const places = [1, -1].map((way) => {
        const side = sideOf(start, end, [
          way * (start[0] + end[0] - frame.width || 1),
          way * (start[1] + end[1] - frame.height),
        ]);
        return {
          side,
          from: move(between(start, end, 0.15), side, radius),
          to: move(between(start, end, 0.85), side, radius),
        };
      });
      const [step, ...more] = route.leg.steps;
      const isTyped = step && more.length === 0 && !route.leg.tight && !route.leg.angleDeg;
      const figure = isTyped
        ? stepLength(step, display)
        : length === null
          ? ''
          : formatLength(length, display);
      return {
        solids: [
          ...(run > 0.5 ? [tube(along(from, axis, near), axis, run, radius, material)] : []),
          ...fittings,
        ],
        hatching: triangles(span.from, span.to).flatMap((corners) =>
          hatched(corners.map((each) => flat(at(each)))),
        ),
        label: lettered(String(route.number), figure, places, 'ink'),
        target: { id: route.leg.id, from: start, to: end },
      };
    });

    const targets = drawn.map(({ target }) => target);
    const labels = drawn.map((each, i) => ({
      ...each.label,
      misleads(middle: Point) {
        const own = gapTo(each.target, middle);
        // Off a corner, a label reads as the earlier leg's.
        return targets.some((other, j) =>
          j < i ? gapTo(other, middle) <= own : gapTo(other, middle) < own,
        );
      },
    }));
    const north = flat(seen(WAY.north));
    const compass: Point = [34, frame.height - 24];
    const tip = move(compass, north, 16);
    const buttons = [
      ...turnButtons(frame).slice(1),
      { x: 0, y: 0, width: open ? 40 : 88, height: 40 },
    ];
    return {
      ...compose(
        frame,
        legs.length > 0
          ? `An isometric drawing of ${countOf(legs.length, 'leg')}.`
          : 'An empty isometric drawing, with its north arrow.',
        [
          ...drawn.flatMap(({ hatching }) => hatching),
          ...paint(drawn.flatMap(({ solids }) => solids)),
          arrow(move(compass, north, -16), tip, 'muted'),
        ],
        [label('N', beside(tip, north), 'muted'), ...labels],
        buttons,
      ),
      targets,
    };
  };
