import { radians } from '../calc';
import type { EndFitting, FittingCode } from '../catalog';
import { arc, type Point } from './geometry';
import { line, shape } from './strokes';
import type { Stroke } from './types';

export const BORE = 20;

/** The furthest that a fitting reaches below the pipe's center line. */
export const FITTING_DEPTH = 38;

const TURNS: Partial<Record<FittingCode, number>> = {
  LR45: 45,
  'LR45-older': 45,
  '45': 45,
  '22.5': 22.5,
};

const body = (points: Point[], width = BORE): Stroke => ({
  ...line(points, 'muted', width),
  square: true,
});

const taper = (length: number, farWidth: number): Stroke => ({
  ...shape(
    [
      [0, -BORE / 2],
      [length, -farWidth / 2],
      [length, farWidth / 2],
      [0, BORE / 2],
    ],
    'muted',
  ),
  width: 0,
});

/**
 * A fitting side on, with its face at the origin and the point that it is measured to at
 * (`takeout`, 0). One of unknown shape is drawn as a 90.
 */
export function fittingShape(fitting: EndFitting | null, takeout: number): Stroke[] {
  if (takeout === 0) return [];
  const code = fitting?.kind === 'table' ? fitting.code : null;
  if (code === 'TEE')
    return [
      body([
        [0, 0],
        [takeout, 0],
      ]),
      body([
        [takeout, -22],
        [takeout, FITTING_DEPTH - 8],
      ]),
    ];
  if (code === 'REDUCER') return [taper(takeout, BORE * 1.7)];
  if (code === 'WN150' || code === 'WN300') {
    return [
      taper(takeout - 6, BORE * 1.4),
      body(
        [
          [takeout - 8, 0],
          [takeout, 0],
        ],
        BORE * 2.3,
      ),
    ];
  }

  const turn = radians(
    fitting?.kind === 'cut-elbow' ? fitting.angleDeg : ((code && TURNS[code]) ?? 90),
  );
  const tangent = Math.min(takeout, FITTING_DEPTH - 6);
  const radius = tangent / Math.tan(turn / 2);
  return [
    body([[0, 0], ...arc([takeout - tangent, radius], radius, -Math.PI / 2, turn - Math.PI / 2)]),
  ];
}
