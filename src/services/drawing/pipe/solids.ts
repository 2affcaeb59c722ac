import { along, angleBetween, dot, radians, unit, type Vector } from '../../calc';
import type { Tone } from '../../theme';
import { move, sample, type Point } from '../geometry';
import type { Stroke } from '../types';

/** Base, shade and highlight. */
const MATERIALS = {
  steel: ['steel', 'steelShade', 'steelLight'],
  cut: ['cut', 'cutShade', 'cutLight'],
  pale: ['cutPale', 'paleShade', 'cutLight'],
  faulty: ['error'],
  weld: ['weld'],
  gasket: ['gasket'],
} satisfies Record<string, Tone[]>;

export type Material = keyof typeof MATERIALS;

/** Something round, ready to paint. Its vectors were x and y on the screen, and z toward the viewer. */
export interface Solid {
  depth: number;
  strokes: Stroke[];
}

/** A cross-section. */
interface Ring {
  at: Vector;
  axis: Vector;
  radius: number;
}

/** Toward the light, which is above and to the left. */
const LIGHT: Point = [-0.9, -1.3];

/** From 1, where the left edge of a body heading this way is in the light, to −1. */
const litSide = (heading: Point) =>
  Math.max(-1, Math.min(1, heading[1] * LIGHT[0] - heading[0] * LIGHT[1]));

export const flat = (vector: Vector): Point => [vector[0], vector[1]];

function headingOf(axis: Vector): Point {
  const length = Math.hypot(axis[0], axis[1]);
  return length > 1e-6 ? [axis[0] / length, axis[1] / length] : [1, 0];
}

/** The point that is so far to the `left` and so far `ahead`, for something with that heading. */
const stepFrom = (at: Vector, heading: Point, left: number, ahead: number): Point => [
  at[0] + heading[1] * left + heading[0] * ahead,
  at[1] - heading[0] * left + heading[1] * ahead,
];

/** Half of a ring, `from` an angle round it, 0 being its left edge. It is an ellipse as far as the axis tilts. */
function halfRing({ at, axis, radius }: Ring, from: number) {
  const heading = headingOf(axis);
  const tilt = Math.abs(axis[2]);
  return sample(tilt > 0.02 ? 8 : 1, (share) => {
    const angle = from + share * Math.PI;
    return stepFrom(at, heading, radius * Math.cos(angle), radius * tilt * Math.sin(angle));
  });
}

/** The line that runs along a body, `across` from −1 to 1, less any part that a tight bend folds under. */
function seam(rings: Ring[], across: (lit: number) => number): Point[] {
  const isStraight = rings[0]?.axis === rings.at(-1)?.axis;
  return rings.flatMap(({ at, axis, radius }, i) => {
    const heading = headingOf(axis);
    const lit = litSide(heading);
    const offset = radius * across(isStraight ? Math.sign(lit) : lit);
    const point = stepFrom(at, heading, offset, 0);
    const inside = (ring: Ring) =>
      ring.axis !== axis &&
      Math.hypot(ring.at[0] - point[0], ring.at[1] - point[1]) < Math.abs(offset) - 0.15;
    if (i > 0 && i < rings.length - 1) return rings.some(inside) ? [] : [point];
    // At an end it stops on the visible half of the rim.
    return [move(point, heading, -axis[2] * Math.sqrt(Math.max(0, radius ** 2 - offset ** 2)))];
  });
}

/** The dark and the bright band along something round. `outline` closes one between two shares of its width. */
function shading(material: Material, outline: (from: number, to: number) => Point[], rim = 1) {
  const [, shade, light]: Tone[] = MATERIALS[material];
  return shade && light
    ? [filled(outline(-0.45, -rim), shade), filled(outline(0.29, 0.61), light)]
    : [];
}

const filled = (points: Point[], fill: Tone, width = 0): Stroke => ({
  points,
  fill,
  width,
  tone: 'edge',
});

function body(rings: Ring[], material: Material, depth: number, face?: Tone): Solid {
  const [first, last] = [rings[0], rings.at(-1)];
  if (!first || !last) return { depth, strokes: [] };
  const [base = 'steel', , light]: Tone[] = MATERIALS[material];
  const widest = Math.max(...rings.map(({ radius }) => radius));
  const edge = Math.min(1.4, 0.5 + widest / 12);
  const side = (across: number) => seam(rings, () => across).slice(1, -1);
  const band = (from: number, to: number) => [
    ...seam(rings, (lit) => lit * from),
    ...seam(rings, (lit) => lit * to).reverse(),
  ];
  const faces = [first.axis[2] < -0.02 && first, last.axis[2] > 0.02 && last].filter(
    (ring) => ring !== false,
  );
  return {
    depth,
    strokes: [
      filled(
        [...halfRing(first, Math.PI), ...side(1), ...halfRing(last, 0), ...side(-1).reverse()],
        base,
        edge,
      ),
      ...(widest > 3 ? shading(material, band, 1 - edge / 2 / widest) : []),
      ...faces.map((ring) =>
        filled([...halfRing(ring, 0), ...halfRing(ring, Math.PI)], face ?? light ?? base, edge),
      ),
    ],
  };
}

/** A straight body, whose `profile` is its radius at each distance along it. */
export function lathe(
  from: Vector,
  axis: Vector,
  profile: Point[],
  material: Material = 'steel',
  face?: Tone,
): Solid {
  const rings = profile.map(([distance, radius]) => ({
    at: along(from, axis, distance),
    axis,
    radius,
  }));
  const middle = ((profile[0]?.[0] ?? 0) + (profile.at(-1)?.[0] ?? 0)) / 2;
  return body(rings, material, from[2] + axis[2] * middle, face);
}

/** Straight pipe, with its bore showing at an end that faces the viewer. */
export const tube = (
  from: Vector,
  axis: Vector,
  length: number,
  radius: number,
  material?: Material,
) =>
  lathe(
    from,
    axis,
    [
      [0, radius],
      [Math.max(length, 0), radius],
    ],
    material,
    'bore',
  );

/** A bend from one direction to another, which starts and ends `reach` from its corner. */
export function bend(
  corner: Vector,
  from: Vector,
  to: Vector,
  reach: number,
  radius: number,
  material: Material = 'steel',
): Solid {
  const turn = Math.max(0.001, radians(angleBetween(from, to)));
  const inward = unit(along(to, from, -dot(to, from)));
  const bendRadius = reach / Math.tan(turn / 2);
  const rings = sample(Math.ceil(turn * 6) + 1, (share) => {
    const [sin, cos] = [Math.sin(turn * share), Math.cos(turn * share)];
    return {
      at: along(along(corner, from, bendRadius * sin - reach), inward, bendRadius * (1 - cos)),
      axis: along(along([0, 0, 0], from, cos), inward, sin),
      radius,
    };
  });
  return body(rings, material, corner[2]);
}

/** Pipe seen side on between two shaped ends. Each gives its point at an angle round from the left edge. */
export function shapedTube(
  heading: Point,
  near: (angle: number) => Point,
  far: (angle: number) => Point,
  material: Material,
): Stroke[] {
  const band = (from: number, to: number) => {
    const angles = sample(
      16,
      (share) => Math.acos(from) + (Math.acos(to) - Math.acos(from)) * share,
    );
    return [...angles.map(near), ...angles.map(far).reverse()];
  };
  const lit = litSide(heading) < 0 ? -1 : 1;
  return [
    filled(band(1, -1), MATERIALS[material][0] ?? 'steel', 1.4),
    ...shading(material, (from, to) => band(from * lit, to * lit), 0.97),
  ];
}

/** Far things first. Those level with each other keep their order. */
export const paint = (solids: Solid[]): Stroke[] =>
  solids
    .map((solid, i) => ({ ...solid, depth: solid.depth + i * 1e-6 }))
    .sort((a, b) => a.depth - b.depth)
    .flatMap(({ strokes }) => strokes);
