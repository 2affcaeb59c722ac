import { degrees } from './units';

export type Vector = readonly [number, number, number];

export const ORIGIN: Vector = [0, 0, 0];

/** `from` moved `distance` times `by`. */
export const along = (from: Vector, by: Vector, distance = 1): Vector => [
  from[0] + by[0] * distance,
  from[1] + by[1] * distance,
  from[2] + by[2] * distance,
];

export const reversed = (vector: Vector) => along(ORIGIN, vector, -1);

export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const lengthOf = (vector: Vector) => Math.hypot(...vector);

/** The same direction with a length of 1. No direction stays none. */
export const unit = (vector: Vector) => along(ORIGIN, vector, 1 / (lengthOf(vector) || 1));

/** From 0° to 180°. */
export const angleBetween = (a: Vector, b: Vector) =>
  degrees(Math.atan2(lengthOf(cross(a, b)), dot(a, b)));
