import { unit, type Vector } from '../calc';
import { drawBranch } from './branch';
import { fit, inset, rectangle } from './geometry';
import { drawMiter } from './miter';
import { pipeLine } from './pipe/line';
import { drawStack, elbowLook } from './pipe/parts';
import { bend, paint, tube } from './pipe/solids';
import { line, shape, tint } from './strokes';
import type { Draw, Stroke } from './types';

const RADIUS = 5;
const [ACROSS, UP]: [Vector, Vector] = [
  [1, 0, 0],
  [0, -1, 0],
];

const run = (...points: Vector[]) => paint(pipeLine(points, RADIUS, { joint: 'butt-weld' }));
const outlineOf = (draw: typeof drawMiter | typeof drawBranch) =>
  draw(null, 4, { lengths: 'inches', decimals: 2 })({ width: 300, height: 70 }).strokes.filter(
    ({ fill, tone }) => fill ?? tone === 'cutLine',
  );

const ICONS = {
  rolling: () => [
    tint(
      [
        [20, 6],
        [40, -2],
        [40, -24],
      ],
      'offset',
    ),
    line(
      [
        [0, 0],
        [20, 6],
        [40, -2],
        [40, -24],
      ],
      'outline',
      1.2,
    ),
    ...run([-17, -5, -12], [0, 0, 0], [40, -24, 0], [57, -19, 12]),
  ],
  single: () => run([-22, 0, 0], [0, 0, 0], [30, -30, 0], [52, -30, 0]),
  rack: () =>
    [0, 1, 2].flatMap((n) =>
      run([-20, n * 13, 0], [n * 5, n * 13, 0], [30 + n * 5, n * 13 - 20, 0], [60, n * 13 - 20, 0]),
    ),
  jump: () => [
    shape(rectangle([30, -14], [50, 6]), 'outline', 0.3),
    ...run([-12, 0, 0], [0, 0, 0], [24, -24, 0], [56, -24, 0], [80, 0, 0], [92, 0, 0]),
  ],
  grade: () => [
    ...[16, 56].map((x) =>
      line(
        [
          [x, -20],
          [x, x / 5],
        ],
        'muted',
        1.6,
      ),
    ),
    line(
      [
        [0, -20],
        [72, -20],
      ],
      'muted',
      2,
    ),
    ...paint([tube([0, 0, 0], unit([5, 1, 0]), 74, RADIUS)]),
  ],
  length: () =>
    paint([
      tube([0, 0, 0], ACROSS, 44, RADIUS, 'cut'),
      ...drawStack([elbowLook(-90, 'butt-weld')], {
        at: [0, 0, 0],
        axis: [-1, 0, 0],
        side: UP,
        radius: RADIUS,
      }),
      ...drawStack([{ ...elbowLook(0, 'butt-weld'), shape: 'weld-neck', others: [] }], {
        at: [44, 0, 0],
        axis: ACROSS,
        side: UP,
        radius: RADIUS,
      }),
    ]),
  spool: () => run([-24, 14, 18], [0, 0, 0], [0, -34, 22], [34, -14, 48], [58, -28, 30]),
  elbow: () =>
    paint([
      bend([17.6, -30, 0], unit([1, -1, 0]), ACROSS, 12.4, 11),
      bend([0, -12.4, 0], UP, unit([1, -1, 0]), 12.4, 11, 'cut'),
    ]),
  miter: () => outlineOf(drawMiter),
  branch: () => outlineOf(drawBranch),
  cutList: () =>
    paint([68, 50, 32].map((length, i) => tube([0, i * 14, 0], ACROSS, length, RADIUS, 'cut'))),
} satisfies Record<string, () => Stroke[]>;

export type JobIcon = keyof typeof ICONS;

/** A small picture of a job, with no words. */
export const drawJobIcon =
  (name: JobIcon): Draw =>
  (frame) => {
    const strokes: Stroke[] = ICONS[name]();
    const { place } = fit(
      strokes.flatMap(({ points }) => points),
      inset(frame, [2, 2, 2, 2]),
    );
    return {
      strokes: strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(place) })),
      labels: [],
      description: '',
    };
  };
