import { formatAngle, formatLength, rackAdvance, type Display, type Offset } from '../calc';
import { between, DOWN, fit, inset, LEFT, move, RIGHT, type Point } from './geometry';
import { compose, ifRoom, label, letter } from './labels';
import { angleMark, guide, line, pipeRun, tint } from './strokes';
import type { Draw } from './types';

const STUB = 52;

const describe = ({ angleDeg, offset, travel, run }: Offset, display: Display) =>
  `Offset of ${formatLength(offset, display)} at ${formatAngle(angleDeg)}: travel ${formatLength(travel, display)}, run ${formatLength(run, display)}.`;

/** One offset, side on, at its real angle. Before there are numbers it carries letters only. */
export const drawSimple =
  (job: Offset | null, display: Display): Draw =>
  (frame) => {
    const { run, offset } = job ?? { run: 1, offset: 1 };
    const { place, scale } = fit(
      [
        [0, 0],
        [run, -offset],
      ],
      inset(frame, [14, STUB + 22, 34, STUB + 8]),
    );
    const [start, foot, end] = [place([0, 0]), place([run, 0]), place([run, -offset])];
    const strokes = [
      tint([start, foot, end], 'offset'),
      angleMark(start, 0, end, Math.min(30, (Math.max(run, offset) * scale) / 3)),
      line([start, foot], 'run'),
      line([foot, end], 'offset'),
      pipeRun([move(start, LEFT, STUB), start]),
      pipeRun([end, move(end, RIGHT, STUB)]),
      pipeRun([start, end], 'travel'),
    ];
    const [travelAt, offsetAt, runAt] = [
      between(start, end),
      between(foot, end),
      between(start, foot, 0.6),
    ];
    const description = job
      ? describe(job, display)
      : 'A simple offset: travel is the long side of a triangle of offset and run.';

    return compose(frame, description, strokes, [
      letter('T', travelAt, 'travel'),
      letter('O', offsetAt, 'offset'),
      letter('R', runAt, 'run'),
      label(job ? formatLength(offset, display) : 'Offset', offsetAt, RIGHT, 'offset'),
      job && label(formatLength(job.travel, display), travelAt, [-offset, -run], 'travel'),
      job && label(formatLength(run, display), runAt, DOWN, 'run'),
      job && label(formatAngle(job.angleDeg), start, DOWN),
    ]);
  };

/** Three parallel lines through one offset, each turning further along than the one before. */
export const drawRack =
  (job: Offset, spread: number, display: Display): Draw =>
  (frame) => {
    const advance = rackAdvance(spread, job.angleDeg);
    const bend = (n: number): Point => [n * advance, n * spread];
    const rise: Point = [job.run, -job.offset];
    const { place, scale } = fit(
      [bend(0), bend(2), move(bend(0), rise), move(bend(2), rise)],
      inset(frame, [10, STUB, 38, STUB + 76]),
    );
    const start = (n: number) => place(bend(n));
    const end = (n: number) => place(move(bend(n), rise));
    const [left, right, below] = [
      start(0)[0] - STUB * 0.7,
      end(2)[0] + STUB * 0.7,
      start(2)[1] + 14,
    ];
    const width = Math.max(3, Math.min(9, spread * scale * 0.5));
    const under = (n: number): Point => [start(n)[0], below];
    const spreadLine: [Point, Point] = [
      [left - 10, start(0)[1]],
      [left - 10, start(1)[1]],
    ];

    const strokes = [
      ...[0, 1, 2].map((n) => guide([start(n), move(under(n), DOWN, 5)])),
      line([under(0), under(2)], 'offset'),
      line(spreadLine, 'ink', 2),
      ...[0, 1, 2].flatMap((n) => [
        pipeRun([[left, start(n)[1]], start(n), end(n), [right, end(n)[1]]], 'muted', width),
        pipeRun([start(n), end(n)], 'travel', width),
      ]),
    ];
    const length = (inches: number) => formatLength(inches, display);
    const travelAt = between(start(0), end(0), 0.6);
    const description = `${describe(job, display)} Three lines ${length(spread)} apart: the second turns ${length(advance)} further along and the third ${length(2 * advance)}.`;

    return compose(frame, description, strokes, [
      letter('T', travelAt, 'travel'),
      letter('N', move(under(0), [-18, 5]), 'offset'),
      {
        text: `2nd ${length(advance)} · 3rd ${length(2 * advance)}`,
        tone: 'offset',
        at: move(under(0), [84, 14]),
      },
      label(`Spread ${length(spread)}`, between(...spreadLine), LEFT),
      ifRoom(
        label(
          `${length(job.travel)} at ${formatAngle(job.angleDeg)}`,
          travelAt,
          [-1, -0.3],
          'travel',
        ),
      ),
    ]);
  };
