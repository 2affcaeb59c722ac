/**
 * Screen coordinates: y grows downward. What runs for every point reads one by index, because
 * without a JIT, destructuring an array runs an iterator.
 */
export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const UP: Point = [0, -1];
export const DOWN: Point = [0, 1];
export const LEFT: Point = [-1, 0];
export const RIGHT: Point = [1, 0];

export const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

export const move = (from: Point, by: Point, distance = 1): Point => [
  from[0] + by[0] * distance,
  from[1] + by[1] * distance,
];

export const between = (from: Point, to: Point, share = 0.5): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

export const polar = (angle: number): Point => [Math.cos(angle), Math.sin(angle)];

export const bearing = (from: Point, to: Point) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** `count` + 1 evenly spaced samples of a curve, from 0 to 1. */
export const sample = <T>(count: number, at: (share: number) => T): T[] =>
  Array.from({ length: count + 1 }, (_, i) => at(i / count));

export const arc = (center: Point, radius: number, from: number, to: number): Point[] =>
  sample(16, (share) => move(center, polar(from + (to - from) * share), radius));

/** The frame less a margin on each side. */
export function inset(
  frame: { width: number; height: number },
  [top, right, bottom, left]: [number, number, number, number],
): Box {
  return {
    x: left,
    y: top,
    width: frame.width - left - right,
    height: frame.height - top - bottom,
  };
}

export function boundsOf(points: Point[]): Box {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** A box with this much more on each side. */
export const grown = ({ x, y, width, height }: Box, across: number, down = across): Box => ({
  x: x - across,
  y: y - down,
  width: width + 2 * across,
  height: height + 2 * down,
});

/** A mapping that centers `points` in `box`, as large as they go with their proportions kept. */
export function fit(points: Point[], box: Box, mostScale = Number.MAX_VALUE) {
  const { x: left, y: top, width, height } = boundsOf(points);
  const scale = Math.min(box.width / width, box.height / height, mostScale);
  const place = (point: Point): Point => [
    box.x + box.width / 2 + (point[0] - left - width / 2) * scale,
    box.y + box.height / 2 + (point[1] - top - height / 2) * scale,
  ];
  return { place, scale };
}

export const overlaps = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Whether a line of the given half-width passes through a box. */
export function crosses(from: Point, to: Point, halfWidth: number, box: Box): boolean {
  const reachX = box.width / 2 + halfWidth;
  const reachY = box.height / 2 + halfWidth;
  const halfX = (to[0] - from[0]) / 2;
  const halfY = (to[1] - from[1]) / 2;
  const apartX = from[0] + halfX - box.x - box.width / 2;
  const apartY = from[1] + halfY - box.y - box.height / 2;
  return (
    Math.abs(apartX) < reachX + Math.abs(halfX) &&
    Math.abs(apartY) < reachY + Math.abs(halfY) &&
    Math.abs(halfX * apartY - halfY * apartX) <= reachX * Math.abs(halfY) + reachY * Math.abs(halfX)
  );
}

const hundredths = (value: number) => Math.round(value * 100) / 100;

/** SVG path data through the points. */
export const pathOf = (points: Point[]) =>
  points
    .map((point, i) => `${i ? 'L' : 'M'}${hundredths(point[0])} ${hundredths(point[1])}`)
    .join('');

/** The corners of the rectangle between two opposite ones. */
export const rectangle = ([left, top]: Point, [right, bottom]: Point): Point[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const boxAround = (middle: Point, width: number, height: number): Box => ({
  x: middle[0] - width / 2,
  y: middle[1] - height / 2,
  width,
  height,
});

export const within = ({ x, y, width, height }: Box, frame: Pick<Box, 'width' | 'height'>) =>
  x >= 0 && y >= 0 && x + width <= frame.width && y + height <= frame.height;

/** Whether a point is inside a closed outline. */
export const encloses = (outline: Point[], [x, y]: Point) =>
  outline.reduce((inside, a, i) => {
    const b = outline.at(i - 1) ?? a;
    return inside !== (a[1] > y !== b[1] > y && x < between(a, b, (y - a[1]) / (b[1] - a[1]))[0]);
  }, false);

export const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** Square to a line, on the side that is more `toward` a direction. */
export function sideOf(from: Point, to: Point, toward: Point): Point {
  const [x, y] = polar(bearing(from, to));
  return y * toward[0] - x * toward[1] >= 0 ? [y, -x] : [-y, x];
}

interface Line {
  from: Point;
  to: Point;
}

/** How far a point is from the nearest part of a line. */
export function gapTo({ from, to }: Line, point: Point) {
  const across = to[0] - from[0];
  const down = to[1] - from[1];
  const x = point[0] - from[0];
  const y = point[1] - from[1];
  const share = clamp((x * across + y * down) / (across ** 2 + down ** 2) || 0, 0, 1);
  return Math.hypot(x - across * share, y - down * share);
}

/** The line that is nearest to a point, if any is within `reach` of it. */
export function nearest<Each extends Line>(lines: Each[], point: Point, reach: number) {
  const gaps = lines.map((line) => gapTo(line, point));
  return lines[gaps.indexOf(Math.min(reach, ...gaps))];
}
