import { formatAngle, formatLength, type Display, type Offset, type Vector } from '../calc';
import { distance, DOWN, fit, inset, move, RIGHT, sideOf } from './geometry';
import { beside, compose, label, lettered } from './labels';
import { pipeLine, radiusFor, type FitUp } from './pipe/line';
import { paint } from './pipe/solids';
import { angleMark, dimension, guide, tint } from './strokes';
import { mirrored, runOn, turnButtons, type Turn } from './turns';
import type { Draw } from './types';

export const describeOffset = ({ angleDeg, offset, travel, run }: Offset, display: Display) =>
  `Offset of ${formatLength(offset, display)} at ${formatAngle(angleDeg)}: travel ${formatLength(travel, display)}, run ${formatLength(run, display)}.`;

/** One offset, side on, at its real angle. Before there are numbers it carries names only. */
export const drawSimple =
  (job: Offset | null, fitUp: FitUp, { falls, left }: Turn, display: Display): Draw =>
  (frame) => {
    const { run, offset, angleDeg } = job ?? { run: 1, offset: 1, angleDeg: 45 };
    const turned = mirrored(left, falls);
    const most = Math.min(14, frame.height / 13);
    const [near, far] = [most * 1.4 + 13, most + (frame.height > 110 ? 34 : 14)];
    const { place } = fit(
      [[0, 0], turned([run, -offset])],
      inset(frame, falls ? [far, 64, near, 64] : [near, 64, far, 64]),
    );
    const at = (x: number, y: number) => place(turned([x, -y]));
    const [start, foot, end] = [at(0, 0), at(run, 0), at(run, offset)];
    const radius = radiusFor(distance(start, end), angleDeg, fitUp, most);
    const [from, to]: [Vector, Vector] = [
      [...start, 0],
      [...end, 0],
    ];
    const onward = left ? -1 : 1;

    const travel = dimension(
      start,
      end,
      sideOf(start, end, turned([-1, -1])),
      radius * 1.35 + 8,
      'travel',
    );
    const ran = dimension(start, foot, turned(DOWN), radius + 8, 'run');
    // A steep offset's pipe lies where its own dimension would go.
    const rise = dimension(
      foot,
      end,
      turned(RIGHT),
      Math.max(0, radius * 3 - distance(start, foot)),
      'offset',
    );
    const mark = angleMark(
      start,
      move(start, turned(RIGHT)),
      end,
      Math.min(radius * 3 + 8, distance(start, end) / 2),
    );
    const strokes = [
      tint([start, foot, end], 'offset'),
      guide([start, foot]),
      mark,
      ...ran.strokes,
      ...rise.strokes,
      ...travel.strokes,
      ...paint(
        pipeLine(
          [
            runOn(from, [-onward, 0, 0], radius, frame),
            from,
            to,
            runOn(to, [onward, 0, 0], radius, frame),
          ],
          radius,
          fitUp,
        ),
      ),
    ];
    const figure = (name: string, inches?: number) =>
      inches === undefined ? name : formatLength(inches, display);

    return compose(
      frame,
      job
        ? describeOffset(job, display)
        : 'A simple offset: travel is the long side of a triangle of offset and run.',
      strokes,
      [
        lettered('T', figure('Travel', job?.travel), travel.place, 'travel'),
        lettered('O', figure('Offset', job?.offset), rise.place, 'offset'),
        lettered('R', figure('Run', job?.run), ran.place, 'run'),
        job &&
          label(formatAngle(angleDeg), [
            beside(mark.points[4] ?? start, turned([1, -0.1])),
            beside(move(start, turned(DOWN), radius * 1.3), turned([-1, 1])),
          ]),
      ],
      turnButtons(frame),
    );
  };
