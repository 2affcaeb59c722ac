import {
  between,
  boundsOf,
  clamp,
  crosses,
  encloses,
  grown,
  overlaps,
  polar,
  type Box,
  type Point,
} from './geometry';
import type { Frame, Stroke } from './types';

/** The line or point that a label names, and the side of it where the label reads best. */
export interface Place {
  from: Point;
  to: Point;
  side: Point;
}

/** What a label keeps clear of: all within `bounds`, or there only what it `touches`. */
export interface Obstacle {
  bounds: Box;
  touches?(box: Box): boolean;
}

/** The farthest that a label lies from what it names, and the least air round it. */
export const LABEL_REACH = 14;
const AIR = 1.5;

const GAPS = [3, 8, LABEL_REACH];
const TURNS = [0, 0.7, -0.7, 1.57, -1.57];
const SHARES = [0.5, 0.35, 0.65, 0.2, 0.8, 0, 1];

/** A stroke's line, and its inside if that is solid. */
export function obstacleOf({ points, width, fill, fillOpacity = 1 }: Stroke): Obstacle | [] {
  const solid = Boolean(fill) && fillOpacity === 1;
  if (!solid && width === 0) return [];
  const reach = width / 2 + AIR;
  return {
    bounds: grown(boundsOf(points), reach),
    touches: (box) =>
      points.some((point, i) =>
        crosses((fill ? points.at(i - 1) : points[i - 1]) ?? point, point, reach, box),
      ) ||
      (solid && encloses(points, [box.x, box.y])),
  };
}

/** A test for boxes that lie close to one another, so that what blocked the last is tried first. */
function clearOf(obstacles: Obstacle[]) {
  let last: Obstacle | undefined;
  return (box: Box) => {
    const blocks = ({ bounds, touches }: Obstacle) =>
      overlaps(bounds, box) && (!touches || touches(box));
    if (!last || !blocks(last)) last = obstacles.find(blocks);
    return !last;
  };
}

/** The most wanted spot that is clear, for a label of this size. Its nearest edge or corner is what keeps the gap. */
export function findSpot(
  places: Place[],
  { width, height }: Frame,
  frame: Frame,
  obstacles: Obstacle[],
  misleads?: (middle: Point) => boolean,
) {
  if (width > frame.width) return undefined;
  const ends = places
    .flatMap(({ from, to }) => [from, to])
    .map(([x, y]): Point => [clamp(x, 0, frame.width), clamp(y, 0, frame.height)]);
  const reach = grown(boundsOf(ends), LABEL_REACH + width, LABEL_REACH + height);
  const isClear = clearOf(obstacles.filter(({ bounds }) => overlaps(bounds, reach)));

  for (const turn of TURNS)
    for (const { from, to, side } of places) {
      const way = polar(Math.atan2(side[1], side[0]) + turn);
      const left = ((clamp(way[0] * 4, -1, 1) - 1) * width) / 2;
      const top = ((clamp(way[1] * 4, -1, 1) - 1) * height) / 2;
      for (const gap of GAPS)
        for (const share of from === to ? [0] : SHARES) {
          const at = between(from, to, share);
          const x = clamp(at[0] + way[0] * gap + left, 0, frame.width - width);
          const y = clamp(at[1] + way[1] * gap + top, 0, frame.height - height);
          const box = { x, y, width, height };
          if (isClear(box) && !misleads?.([x + width / 2, y + height / 2])) return { at, box };
        }
    }
  return undefined;
}
