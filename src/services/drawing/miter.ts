import {
  countOf,
  formatAngle,
  formatLength,
  miterOrdinate,
  radians,
  type Display,
  type Miter,
} from '../calc';
import { formatCutAngle } from '../solvers';
import { between, DOWN, fit, inset, move, polar, RIGHT, type Point } from './geometry';
import { beside, caption, compose, label, lettered } from './labels';
import { BULGE, markedPipe } from './pipe/marked';
import { shapedTube } from './pipe/solids';
import { dimension } from './strokes';
import type { Draw } from './types';

const OUTLINE = { od: 1, turnDeg: 45, welds: 1, radius: 0 };

/** The assembled bend, side on, with its first piece laid out. */
export const drawMiter =
  (job: Miter | null, stations: number, display: Display): Draw =>
  (frame) => {
    const { od, turnDeg, welds, radius } = job ?? OUTLINE;
    const step = radians(turnDeg) / welds;
    const cutback = (od / 2) * Math.tan(step / 2);
    const half = welds > 1 ? radius * Math.tan(step / 2) : 0;
    const tail = half + od * (welds > 1 ? 0.9 : 1.5);

    // A joint runs across the pipe, from the throat to the heel.
    const joint = (center: Point, heading: number, width: number) => (angle: number) =>
      move(
        move(center, polar(-heading - Math.PI / 2), (width / 2) * Math.cos(angle)),
        polar(-heading),
        ((BULGE * od) / 2) * Math.sin(angle),
      );
    let center: Point = [0, 0];
    const joints = Array.from({ length: welds + 1 }, (_, i) => {
      if (i > 0) center = move(center, polar(-step * i), i < welds ? 2 * half : tail * 0.8);
      return i < welds
        ? joint(center, step * (i + 0.5), od / Math.cos(step / 2))
        : joint(center, step * i, od);
    });

    const { place, scale } = fit(
      [
        [-tail - (BULGE * od) / 2, -od / 2],
        ...joints.flatMap((each) => [0, 1, 2, Math.PI].map(each)),
      ],
      inset(frame, [7, 44, frame.height > 110 ? 34 : 15, 44]),
    );
    const first = markedPipe({
      at: place([-cutback, 0]),
      heading: RIGHT,
      radius: (od * scale) / 2,
      back: (tail - cutback) * scale,
      stations,
      ordinate: miterOrdinate({ cutback: cutback * scale }),
    });
    const ends = [
      first.cut,
      ...joints.slice(1).map((each) => (angle: number) => place(each(angle))),
    ];
    const heel = first.cut(Math.PI);
    const back = dimension(place([0, od / 2]), heel, DOWN, 8, 'travel');
    const strokes = [
      ...ends
        .slice(1)
        .map((far, i) =>
          shapedTube(polar(-step * (i + 1)), ends[i] ?? far, far, i % 2 ? 'cut' : 'pale'),
        )
        .reverse()
        .flat(),
      ...back.strokes,
      ...first.strokes,
    ];
    const description = job
      ? `A ${formatAngle(turnDeg)} bend in ${countOf(welds, 'weld')}, each cut at ${formatCutAngle(job)} with a cutback of ${formatLength(job.cutback, display)}. Station 0 is at the throat.`
      : 'A mitered bend. Station 0 is at the throat, inside the bend.';
    const [lastWeld = heel, lastEnd = heel] = ends.slice(-2).map((each) => each(Math.PI));

    return compose(frame, description, strokes, [
      ...first.stations,
      lettered('B', job ? formatLength(job.cutback, display) : 'Cutback', back.place, 'travel'),
      label('Wrap line', [beside(first.on(0, 0), [-1, -2]), beside(first.on(Math.PI, 0), [-1, 2])]),
      job &&
        label(
          `${formatAngle(turnDeg)} turn`,
          beside(between(lastWeld, lastEnd, 0.7), polar(Math.PI / 2 - step * welds)),
        ),
      job && welds > 1 && caption(`Radius ${formatLength(radius, display)}`, frame),
    ]);
  };
