/** Screen coordinates: y grows downward. */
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

export const move = ([x, y]: Point, [dx, dy]: Point, distance = 1): Point => [
  x + dx * distance,
  y + dy * distance,
];

export const between = (from: Point, to: Point, share = 0.5): Point =>
  move(from, [to[0] - from[0], to[1] - from[1]], share);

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
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [x, y] of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** A mapping that centers `points` in `box`, as large as they go with their proportions kept. */
export function fit(points: Point[], box: Box, mostScale = Number.MAX_VALUE) {
  const { x: left, y: top, width, height } = boundsOf(points);
  const scale = Math.min(box.width / width, box.height / height, mostScale);
  const place = ([x, y]: Point): Point => [
    box.x + box.width / 2 + (x - left - width / 2) * scale,
    box.y + box.height / 2 + (y - top - height / 2) * scale,
  ];
  return { place, scale };
}

export const overlaps = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Whether a line of the given half-width passes through a box. */
export function crosses([ax, ay]: Point, [bx, by]: Point, halfWidth: number, box: Box): boolean {
  const [reachX, reachY] = [box.width / 2 + halfWidth, box.height / 2 + halfWidth];
  const [halfX, halfY] = [(bx - ax) / 2, (by - ay) / 2];
  const [apartX, apartY] = [
    ax + halfX - box.x - box.width / 2,
    ay + halfY - box.y - box.height / 2,
  ];
  return (
    Math.abs(apartX) < reachX + Math.abs(halfX) &&
    Math.abs(apartY) < reachY + Math.abs(halfY) &&
    Math.abs(halfX * apartY - halfY * apartX) <= reachX * Math.abs(halfY) + reachY * Math.abs(halfX)
  );
}

const hundredths = (value: number) => Math.round(value * 100) / 100;

/** SVG path data through the points. */
export const pathOf = (points: Point[]) =>
  points.map(([x, y], i) => `${i ? 'L' : 'M'}${hundredths(x)} ${hundredths(y)}`).join('');

/** The corners of the rectangle between two opposite ones. */
export const rectangle = ([left, top]: Point, [right, bottom]: Point): Point[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const boxAround = ([x, y]: Point, width: number, height: number): Box => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

export const within = ({ x, y, width, height }: Box, frame: Pick<Box, 'width' | 'height'>) =>
  x >= 0 && y >= 0 && x + width <= frame.width && y + height <= frame.height;

/** Whether a point is inside a closed outline. */
export const encloses = (outline: Point[], [x, y]: Point) =>
  outline.reduce((inside, [ax, ay], i) => {
    const [bx, by] = outline.at(i - 1) ?? [ax, ay];
    return inside !== (ay > y !== by > y && x < ax + ((bx - ax) * (y - ay)) / (by - ay));
  }, false);

export const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** Square to a line, on the side that is more `toward` a direction. */
export function sideOf(from: Point, to: Point, toward: Point): Point {
  const [x, y] = polar(bearing(from, to));
  return y * toward[0] - x * toward[1] >= 0 ? [y, -x] : [-y, x];
}

/** The line that is nearest to a point, if any is within `reach` of it. */
export function nearest<Line extends { from: Point; to: Point }>(
  lines: Line[],
  point: Point,
  reach: number,
) {
  const gaps = lines.map(({ from, to }) => {
    const [across, down] = [to[0] - from[0], to[1] - from[1]];
    const share =
      ((point[0] - from[0]) * across + (point[1] - from[1]) * down) / (across ** 2 + down ** 2);
    return distance(between(from, to, Math.max(0, Math.min(1, share || 0))), point);
  });
  return lines[gaps.indexOf(Math.min(reach, ...gaps))];
}
