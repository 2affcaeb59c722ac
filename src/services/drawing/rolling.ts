import { formatAngle, formatLength, rollAngle, type Display, type Offset } from '../calc';
import { between, fit, inset, move, polar, RIGHT, UP, type Point } from './geometry';
import { compose, ifRoom, label, letter } from './labels';
import { angleMark, hairline, line, pipeRun, tint } from './strokes';
import type { Draw } from './types';

interface RollingOffset extends Offset {
  set: number;
  roll: number;
}

const RUN_BEARING = 0.33;
const ALONG = polar(RUN_BEARING);
const ACROSS = polar(-0.52);
const STUB = 38;

/** The box shown before there are numbers. It carries names only. */
const OUTLINE = { run: 5, roll: 3.4, set: 2.6 };

/** The offset as the diagonal of an isometric box whose edges are the run, the roll and the set. */
export const drawRolling =
  (job: RollingOffset | null, display: Display): Draw =>
  (frame) => {
    const { run, roll, set } = job ?? OUTLINE;
    const stub = Math.min(STUB, frame.height / 7);
    const corner = (along: number, across: number, up: number): Point =>
      move(move(move([0, 0], ALONG, along * run), ACROSS, across * roll), UP, up * set);
    const { place, scale } = fit(
      [corner(0, 0, 0), corner(1, 0, 0), corner(1, 1, 0), corner(0, 1, 1)],
      inset(frame, [stub / 3 + 5, 74, 24, STUB + 8]),
    );
    const at = (along: number, across: number, up: number) => place(corner(along, across, up));
    const [start, foot, side, end] = [at(0, 0, 0), at(1, 0, 0), at(1, 1, 0), at(1, 1, 1)];
    const markRadius = Math.min(30, (Math.max(set, roll) * scale) / 2);

    const strokes = [
      tint([foot, side, end], 'offset'),
      hairline([start, at(0, 0, 1), at(0, 1, 1), end, at(1, 0, 1), at(0, 0, 1)]),
      hairline([foot, at(1, 0, 1)]),
      line([foot, side, end], 'ink', 2),
      angleMark(start, RUN_BEARING, end, markRadius),
      angleMark(foot, -Math.PI / 2, end, markRadius * 0.8),
      line([start, foot], 'run'),
      line([foot, end], 'offset'),
      pipeRun([move(start, ALONG, -stub), start]),
      pipeRun([end, move(end, ALONG, stub)]),
      pipeRun([start, end], 'travel'),
    ];

    const length = (inches: number) => formatLength(inches, display);
    const rolled = `${formatAngle(rollAngle(set, roll))} from plumb`;
    const [travelAt, offsetAt, runAt] = [
      between(start, end, 0.45),
      between(foot, end, 0.55),
      between(start, foot, 0.6),
    ];
    const description = job
      ? `Rolling offset at ${formatAngle(job.angleDeg)}, rolled ${rolled}. Set ${length(set)}, roll ${length(roll)}, true offset ${length(job.offset)}, travel ${length(job.travel)}, run ${length(run)}.`
      : 'A rolling offset: travel is the diagonal of a box whose edges are the set, the roll and the run.';

    return compose(frame, description, strokes, [
      job && { text: `Rolled ${rolled}`, tone: 'offset', at: [foot[0] + 76, foot[1] + 14] },
      letter('T', travelAt, 'travel'),
      letter('O', offsetAt, 'offset'),
      letter('R', runAt, 'run'),
      label(job ? `Set ${length(set)}` : 'Set', between(side, end, 0.25), RIGHT),
      label(job ? `Roll ${length(roll)}` : 'Roll', between(foot, side, 0.7), [1, 0.5]),
      job && label(formatAngle(job.angleDeg), start, [-0.4, 1]),

      job && ifRoom(label(length(job.travel), travelAt, [-0.5, -1], 'travel')),
      job && ifRoom(label(length(run), runAt, [-0.5, 1], 'run')),
      job && ifRoom(label(length(job.offset), offsetAt, RIGHT, 'offset')),
    ]);
  };
