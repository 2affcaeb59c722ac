import {
  along,
  angleBetween,
  dot,
  HAIR,
  lengthOf,
  ORIGIN,
  reversed,
  unit,
  type Vector,
} from '../../calc';
import type { Joint } from '../../catalog';
import { drawPart, elbowLook, reachOf, type PartLook } from './parts';
import { tube, type Solid } from './solids';

/** How a line's corners are made: with elbows of this joint, unless `parts` has another for one. */
export interface FitUp {
  joint: Joint;
  parts?: (PartLook | undefined)[];
  /** The fittings leave no pipe to cut. */
  tooTight?: boolean;
}

/** The direction of the part of `toward` that is square to `axis`, or none where they are in line. */
export function squareTo(axis: Vector, toward: Vector) {
  const across = along(toward, axis, -dot(toward, axis));
  return lengthOf(across) > HAIR ? unit(across) : ORIGIN;
}

/** The radius at which two fittings leave some pipe showing between their centers. */
export const radiusFor = (
  length: number,
  angleDeg: number,
  { joint, parts = [] }: FitUp,
  most: number,
) =>
  Math.min(
    most,
    length /
      (2.5 +
        2 *
          Math.max(
            ...[elbowLook(angleDeg, joint), ...parts].map((part) => (part ? reachOf(part) : 0)),
          )),
  );

/** Pipe through some points, with a fitting at each corner. What lies between two fittings is to be cut. */
export function pipeLine(
  points: Vector[],
  radius: number,
  { joint, parts = [], tooTight }: FitUp,
): Solid[] {
  const legs = points.slice(1).map((to, i) => {
    const from = points[i] ?? to;
    const span = along(to, from, -1);
    return { from, axis: unit(span), length: lengthOf(span) };
  });
  const corners = legs.slice(1).map(({ from, axis: onward }, i) => {
    const before = legs[i]?.axis ?? onward;
    const part = parts[i] ?? elbowLook(angleBetween(before, onward), joint);
    const reach = reachOf(part) * radius;
    // A part is seated on the piece to cut, which at the first corner is the leg after it.
    const [axis, out] = i === 0 ? [reversed(onward), reversed(before)] : [before, onward];
    const seat = { at: along(from, axis, -reach), axis, side: squareTo(axis, out), radius };
    return { reach, solids: drawPart(part, seat) };
  });
  const tubes = legs.map(({ from, axis, length }, i) => {
    const [start = 0, end = 0] = [corners[i - 1]?.reach, corners[i]?.reach];
    return tube(
      along(from, axis, start),
      axis,
      length - start - end,
      radius,
      start && end ? (tooTight ? 'faulty' : 'cut') : 'steel',
    );
  });
  return [...tubes, ...corners.flatMap(({ solids }) => solids)];
}
