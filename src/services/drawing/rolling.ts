import {
  along,
  formatAngle,
  formatLength,
  ORIGIN,
  reversed,
  rollAngle,
  type Display,
  type Offset,
  type Vector,
} from '../calc';
import { between, distance, DOWN, fit, inset, move, RIGHT, sideOf } from './geometry';
import { beside, caption, compose, label, lettered } from './labels';
import { pipeLine, radiusFor, type FitUp } from './pipe/line';
import { flat, paint } from './pipe/solids';
import { angleMark, dimension, guide, line, tint } from './strokes';
import { mirrored, runOn, turnButtons, type Turn } from './turns';
import type { Draw } from './types';

interface RollingOffset extends Offset {
  set: number;
  roll: number;
}

/** The run, the roll and the set as they are seen: from 38° round and 22° above. */
const AXES: Vector[] = [
  [0.788, 0.231, 0.571],
  [0.616, -0.295, -0.731],
  [0, -0.927, 0.375],
];

/** The offset shown before there are numbers. It carries names only. */
const OUTLINE = { run: 5, roll: 4, set: 3, angleDeg: 45 };

/** The offset in space, over the triangle that its set and roll make. */
export const drawRolling =
  (job: RollingOffset | null, fitUp: FitUp, { falls, left }: Turn, display: Display): Draw =>
  (frame) => {
    const { run, roll, set, angleDeg } = job ?? OUTLINE;
    const turned = mirrored(left, falls);
    const [ahead = ORIGIN, across = ORIGIN, up = ORIGIN] = AXES.map((axis): Vector => [
      ...turned(flat(axis)),
      axis[2],
    ]);
    const corner = (x: number, y: number, z: number) =>
      along(along(along(ORIGIN, ahead, x * run), across, y * roll), up, z * set);

    const most = Math.min(13, frame.height / 15);
    const margin = Math.max(2.2 * most, most + 12) + 3;
    const { place, scale } = fit(
      [corner(0, 0, 0), corner(1, 0, 0), corner(0, 1, 0), corner(1, 1, 1)].map(flat),
      inset(frame, [
        margin,
        76,
        margin + Math.max(0, Math.min(22, (frame.height - 100) / 2.5)),
        76,
      ]),
    );
    const at = (x: number, y: number, z: number): Vector => [
      ...place(flat(corner(x, y, z))),
      corner(x, y, z)[2] * scale,
    ];
    const [from, to] = [at(0, 0, 0), at(1, 1, 1)];
    const [start, foot, side, back, end] = [
      flat(from),
      flat(at(1, 0, 0)),
      flat(at(1, 1, 0)),
      flat(at(0, 1, 0)),
      flat(to),
    ];
    const radius = radiusFor(distance(start, end), angleDeg, fitUp, most);

    const travel = dimension(
      start,
      end,
      sideOf(start, end, turned([-1, -1])),
      radius + 8,
      'travel',
    );
    const ran = dimension(start, foot, turned([-0.28, 0.96]), 0, 'run');
    const offset = dimension(foot, end, sideOf(foot, end, turned([-1, -0.2])), 0, 'offset');
    const strokes = [
      tint([start, foot, side, back], 'outline'),
      tint([foot, side, end], 'offset'),
      guide([start, back, side]),
      line([foot, side, end], 'ink', 1.5),
      angleMark(foot, move(foot, flat(up)), end, Math.min(18, distance(foot, end) / 3)),
      angleMark(start, foot, end, Math.min(radius * 3.5, distance(start, foot))),
      ...ran.strokes,
      ...offset.strokes,
      ...travel.strokes,
      ...paint(
        pipeLine(
          [runOn(from, reversed(ahead), radius, frame), from, to, runOn(to, ahead, radius, frame)],
          radius,
          fitUp,
        ),
      ),
    ];

    const length = (inches: number) => formatLength(inches, display);
    const named = (name: string, inches: number) =>
      job ? [`${name} ${length(inches)}`, name] : name;
    const rolled = `${formatAngle(rollAngle(set, roll))} from plumb`;
    const description = job
      ? `Rolling offset at ${formatAngle(angleDeg)}, rolled ${rolled}. Set ${length(set)}, roll ${length(roll)}, true offset ${length(job.offset)}, travel ${length(job.travel)}, run ${length(run)}.`
      : 'A rolling offset: travel is the diagonal of a box whose edges are the set, the roll and the run.';

    return compose(
      frame,
      description,
      strokes,
      [
        job && caption([`Rolled ${rolled}`, rolled], frame),
        lettered('T', job ? length(job.travel) : 'Travel', travel.place, 'travel'),
        lettered(
          'R',
          job ? length(run) : 'Run',
          [ran.place, beside(foot, turned([-1, 0.3]))],
          'run',
        ),
        lettered(
          'O',
          job ? length(job.offset) : '',
          [offset.place, { ...offset.place, side: turned(RIGHT) }, beside(foot, turned(DOWN))],
          'offset',
        ),
        label(named('Set', set), { from: side, to: between(side, end, 0.6), side: turned(RIGHT) }),
        label(named('Roll', roll), { from: foot, to: side, side: turned([0.43, 0.9]) }),
        job &&
          label(
            formatAngle(angleDeg),
            beside(move(start, turned(DOWN), radius * 1.3), turned([-0.3, 1])),
          ),
      ],
      turnButtons(frame),
    );
  };
