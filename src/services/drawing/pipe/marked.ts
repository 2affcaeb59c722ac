import { SIZE } from '../../theme';
import { move, sample, type Point } from '../geometry';
import { beside, lettered } from '../labels';
import { line } from '../strokes';
import type { Stroke } from '../types';
import { shapedTube } from './solids';

/** How far a ring bows, in radii. The pipe is turned a little, so that it looks round. */
export const BULGE = 0.28;

interface Marked {
  /** The center of the wrap line, and the way from it to the cut. Station 0 is on the left of that way. */
  at: Point;
  heading: Point;
  radius: number;
  /** How much pipe shows behind the wrap line. */
  back: number;
  stations: number;
  ordinate(angle: number): number;
}

/** Pipe laid out for a shaped cut: its wrap line, the stations on its near side, and its cut line. */
export function markedPipe({ at, heading, radius, back, stations, ordinate }: Marked) {
  const left: Point = [heading[1], -heading[0]];
  const on = (angle: number, along: number) =>
    move(
      move(at, heading, along + BULGE * radius * Math.sin(angle)),
      left,
      radius * Math.cos(angle),
    );
  const cut = (angle: number) => on(angle, ordinate(angle));
  const rim = (angle: number) => on(angle, -back);
  const nearSide = (count: number) => sample(count, (share) => share * Math.PI);
  const lines =
    [stations / 2, 4, 2].find((count) => (stations / 2) % count === 0 && radius / count >= 3.5) ??
    2;

  const strokes: Stroke[] = [
    ...shapedTube(heading, rim, cut, 'cut'),
    {
      points: nearSide(24).map((angle) => rim(2 * angle)),
      fill: 'bore',
      tone: 'cutShade',
      width: 2,
    },
    ...nearSide(lines)
      .slice(1, -1)
      .map((angle) => line([on(angle, 0), cut(angle)], 'onCut', 1)),
    { ...line([rim(Math.PI / 2), on(Math.PI / 2, 0)], 'onCut', 0.6), dashed: true },
    line(
      nearSide(12).map((angle) => on(angle, 0)),
      'onCut',
      1.8,
    ),
    line(nearSide(32).map(cut), 'cutLine', 2.6),
  ];
  const numbered = nearSide(radius > SIZE.mark ? 2 : 1).map((angle) =>
    lettered(
      String(Math.round((angle / Math.PI) * (stations / 2))),
      '',
      beside(rim(-angle), [-heading[0], -heading[1]]),
      'ink',
    ),
  );
  return { on, cut, left, strokes, stations: numbered };
}
