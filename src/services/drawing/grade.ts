import {
  describeGrade,
  formatLength,
  formatRun,
  formatSlopeAngle,
  type Display,
  type GradeUnit,
  type HangerRow,
  type Slope,
  type Vector,
} from '../calc';
import { bearing, between, distance, DOWN, move, polar, RIGHT, UP, type Point } from './geometry';
import { beside, caption, compose, label, lettered } from './labels';
import { paint, tube } from './pipe/solids';
import { dimension, guide, line, tint } from './strokes';
import type { Draw } from './types';

/** A drain's true slope would draw as level, so anything flatter is drawn at this rise over run. */
const LEAST_VISIBLE = 0.16;

/** More hangers than this would draw as a smear. */
const MOST_RODS = 40;

export const drawGrade =
  (slope: Slope | null, unit: GradeUnit, display: Display, hangers: HangerRow[] = []): Draw =>
  (frame) => {
    const real = slope ? slope.inPerFt / 12 : LEAST_VISIBLE;
    const drawn = real === 0 ? 0 : Math.max(real, LEAST_VISIBLE);
    const radius = Math.min(12, frame.height / 16);
    const [above, below] = [radius + 36, radius + (frame.height > 110 ? 20 : 2)];
    const width = Math.min(frame.width - 112, (frame.height - above - below) / drawn, 560);
    const high: Point = [
      (frame.width - width - 84) / 2,
      (frame.height + above - below - width * drawn) / 2,
    ];
    const level = move(high, RIGHT, width);
    const low = move(level, DOWN, width * drawn);
    const axis: Vector = [...polar(bearing(high, low)), 0];

    const run = dimension(high, level, UP, radius + 10, 'run');
    const drop = dimension(level, low, RIGHT, 12, 'offset');
    const hung =
      slope && hangers.length <= MOST_RODS
        ? hangers.slice(0, -1).map(({ along }) => between(high, low, along / slope.run))
        : [];
    const strokes = [
      tint([high, level, low], 'offset'),
      guide([high, level]),
      ...hung.map((at) => line([[at[0], run.place.from[1]], at], 'muted', 1.6)),
      ...run.strokes,
      ...drop.strokes,
      ...paint([
        tube([...high, 0], axis, distance(high, low), radius),
        ...hung.map(([x, y]) => tube([x - 2, y, 0], axis, 4, radius + 1.5, 'weld')),
      ]),
    ];
    const grade =
      slope && `${describeGrade(slope.inPerFt, unit)} · ${formatSlopeAngle(slope.inPerFt)}`;
    const description = slope
      ? `Pipe dropping ${formatLength(slope.drop, display)} over a run of ${formatRun(slope.run, display)}, at ${grade}.`
      : 'A sloped pipe: run is measured level, and drop straight down.';
    const under = (share: number) =>
      beside(move(between(high, low, share), DOWN, radius * 1.1), [-0.3, 1]);

    return compose(frame, description, strokes, [
      lettered('R', slope ? formatRun(slope.run, display) : 'Run', run.place, 'run'),
      lettered('D', slope ? formatLength(slope.drop, display) : 'Drop', drop.place, 'offset'),
      slope && label([grade ?? '', formatSlopeAngle(slope.inPerFt)], [0.7, 0.85, 1].map(under)),
      drawn > real && caption('Slope exaggerated', frame),
    ]);
  };
