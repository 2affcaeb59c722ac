import type { Tone } from '../theme';
import { arc, bearing, move, polar, type Point } from './geometry';
import type { Stroke } from './types';

export const line = (points: Point[], tone: Tone, width = 3): Stroke => ({ points, tone, width });

export const hairline = (points: Point[]): Stroke => line(points, 'outline', 1.25);

export const guide = (points: Point[]): Stroke => ({ ...hairline(points), dashed: true });

/** A filled outline. */
export const shape = (points: Point[], fill: Tone, fillOpacity = 1): Stroke => ({
  points,
  tone: 'ink',
  width: 1.5,
  fill,
  fillOpacity,
});

export const tint = (points: Point[], tone: Tone): Stroke => ({
  ...shape(points, tone, 0.14),
  width: 0,
});

/** The arc that marks the angle at `corner` between two points, the short way round. */
export function angleMark(corner: Point, from: Point, to: Point, radius: number): Stroke {
  const start = bearing(corner, from);
  const [cos, sin] = polar(bearing(corner, to) - start);
  return line(arc(corner, radius, start, start + Math.atan2(sin, cos)), 'muted', 1.25);
}

/** A dimension line `out` to one side of two points, with its witness lines, and the place for its label. */
export function dimension(from: Point, to: Point, side: Point, out: number, tone: Tone) {
  const [start, end] = [move(from, side, out), move(to, side, out)];
  const witness = (point: Point) =>
    line([move(point, side, Math.min(0, out - 4)), move(point, side, out + 4)], tone, out ? 1 : 2);
  return {
    strokes: [witness(from), witness(to), line([start, end], tone, 2)],
    place: { from: start, to: end, side },
  };
}

export function arrow(from: Point, to: Point, tone: Tone): Stroke {
  const barb = (turn: number) => move(to, polar(bearing(to, from) + turn), 8);
  return line([from, to, barb(0.5), to, barb(-0.5)], tone, 2);
}
