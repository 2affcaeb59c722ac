import {
  describeGrade,
  formatLength,
  formatRun,
  type HangerRow,
  type Display,
  type GradeUnit,
  type Slope,
} from '../calc';
import { between, DOWN, LEFT, move, RIGHT, UP, type Point } from './geometry';
import { compose, label, letter } from './labels';
import { hairline, line, pipeRun, tint } from './strokes';
import type { Draw } from './types';

/** A drain's true slope would draw as level, so anything flatter is drawn at this rise over run. */
const LEAST_VISIBLE = 0.2;

/** More hangers than this would draw as a smear. */
const MOST_RODS = 40;

export const drawGrade =
  (slope: Slope | null, unit: GradeUnit, display: Display, hangers: HangerRow[] = []): Draw =>
  (frame) => {
    const real = slope ? slope.inPerFt / 12 : LEAST_VISIBLE;
    const drawn = real === 0 ? 0 : Math.max(real, LEAST_VISIBLE);
    const width = Math.min(frame.width - 104, (frame.height - 76) / drawn, 560);
    const high: Point = [(frame.width - width - 76) / 2, (frame.height - width * drawn) / 2 - 4];
    const level = move(high, RIGHT, width);
    const low = move(level, DOWN, width * drawn);

    const rods =
      slope && hangers.length <= MOST_RODS
        ? hangers.slice(0, -1).map(({ along }) => along / slope.run)
        : [];

    const strokes = [
      tint([high, level, low], 'offset'),
      { ...line([high, level], 'run', 2), dashed: true },
      line([level, low], 'offset'),
      ...rods.map((share) =>
        hairline([move(between(high, level, share), UP, 6), between(high, low, share)]),
      ),
      pipeRun([high, low]),
    ];
    const [runAt, dropAt] = [between(high, level, 0.62), between(level, low)];
    const exaggerated = drawn > real && 'Slope exaggerated';
    const description = slope
      ? `Pipe dropping ${formatLength(slope.drop, display)} over a run of ${formatRun(slope.run, display)}, at ${describeGrade(slope.inPerFt, unit)}.`
      : 'A sloped pipe: run is measured level, and drop straight down.';

    return compose(frame, description, strokes, [
      letter('D', dropAt, 'offset'),
      letter('R', runAt, 'run'),
      label(
        slope ? `Run ${formatRun(slope.run, display)}` : 'Run',
        move(runAt, LEFT, 10),
        [-1, -1],
        'run',
      ),
      label(slope ? formatLength(slope.drop, display) : 'Drop', dropAt, RIGHT, 'offset'),
      slope &&
        label(describeGrade(slope.inPerFt, unit), [between(high, low, 0.45)[0], low[1]], DOWN),
      exaggerated && label(exaggerated, [between(high, low, 0.45)[0], low[1] + 46], UP, 'muted'),
    ]);
  };
