import { answerOf, formatLength, jumpOver, type Display, type Jump, type Vector } from '../calc';
import {
  distance,
  DOWN,
  fit,
  inset,
  LEFT,
  move,
  polar,
  rectangle,
  RIGHT,
  sample,
  UP,
  type Point,
} from './geometry';
import { beside, compose, label, lettered } from './labels';
import { pipeLine, radiusFor, type FitUp } from './pipe/line';
import { paint } from './pipe/solids';
import { dimension, guide, shape } from './strokes';
import type { Draw } from './types';

const example = (round: boolean) =>
  answerOf(
    jumpOver({ height: 5, width: 7, clearance: 1.2, round }, 1.6, 45, { takeout: 1, gap: 0 }),
  );

/** A line going over an obstacle, side on. Before there are numbers it names what to measure. */
export const drawJump =
  (job: Jump | null, round: boolean, fitUp: FitUp, display: Display): Draw =>
  (frame) => {
    const {
      height = 0,
      width = 0,
      offset = 1,
      run = 0,
      top = 1,
      start = 0,
      od = 0,
      angleDeg = 45,
    } = job ?? example(round) ?? {};
    const [half, foot] = [top / 2, top / 2 + run];
    const low = round ? height - width : Math.min(0, height - width / 3) - offset / 8;
    const most = Math.min(11, frame.height / 14);
    const { place, scale } = fit(
      [
        [-foot, -offset],
        [foot, Math.max(0, -low)],
        [width / 2, 0],
        [-width / 2, 0],
      ],
      inset(frame, [most * 1.5 + 3, 96, most + (frame.height > 100 ? 32 : 14), 50]),
    );
    const at = (x: number, y: number) => place([x, -y]);
    const corners = [at(-foot, 0), at(-half, offset), at(half, offset), at(foot, 0)] as const;
    const [first, rise, fall, last] = corners;
    const radius = radiusFor(
      Math.min(distance(first, rise), distance(rise, fall)),
      angleDeg,
      fitUp,
      Math.min(most, Math.max(3, (od * scale) / 2)),
    );
    const points = [move(first, LEFT, 40), ...corners, move(last, RIGHT, 30)].map(
      (point): Vector => [...point, 0],
    );

    const outline: Point[] = round
      ? sample(32, (share) =>
          move(at(0, height - width / 2), polar(share * 2 * Math.PI), (width * scale) / 2),
        )
      : rectangle(at(-width / 2, height), at(width / 2, low));
    const back = dimension(
      first,
      at(start - foot, 0),
      DOWN,
      Math.max(radius, -low * scale) + 8,
      'run',
    );
    const over = dimension(at(foot, offset), last, RIGHT, 16, 'offset');
    const figure = (name: string, inches: number) => (job ? formatLength(inches, display) : name);

    return compose(
      frame,
      job
        ? `A jump-over of ${formatLength(offset, display)}, which starts ${formatLength(start, display)} before the obstacle’s ${round ? 'center' : 'face'}.`
        : 'A jump-over. Height is from the line’s center to the far side of the obstacle.',
      [
        { ...shape(outline, 'outline', 0.3), tone: 'muted' },
        guide([first, last]),
        guide([fall, at(foot, offset)]),
        ...back.strokes,
        ...over.strokes,
        ...paint(pipeLine(points, radius, fitUp)),
      ],
      [
        lettered('O', figure('Offset', offset), over.place, 'offset'),
        lettered('S', figure('Start', start), [back.place, beside(back.place.to, RIGHT)], 'run'),
        label(
          job
            ? ['from center', 'high'].map((words) => `${formatLength(height, display)} ${words}`)
            : ['Height is to here', 'Height'],
          beside(at(0, height), DOWN),
        ),
        job && label(`${formatLength(width, display)} wide`, beside(at(0, 0), UP)),
      ],
    );
  };
