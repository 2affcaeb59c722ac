import type { Tone } from '../theme';
import { arc, bearing, type Point } from './geometry';
import type { Stroke } from './types';

export const line = (points: Point[], tone: Tone, width = 3): Stroke => ({ points, tone, width });

export const pipeRun = (points: Point[], tone: Tone = 'muted', width = 10): Stroke =>
  line(points, tone, width);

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

/** The arc that marks the angle at `corner`, from the bearing `from` round to a point. */
export const angleMark = (corner: Point, from: number, to: Point, radius: number): Stroke =>
  line(arc(corner, radius, from, bearing(corner, to)), 'ink', 1.25);
