import { curveOf, depthOf, girthOf, marksOf, type Wrap } from '../solvers';
import { between, DOWN, LEFT, move, RIGHT, UP, type Point } from './geometry';
import { beside, compose, label } from './labels';
import { BULGE, markedPipe } from './pipe/marked';
import { paint, shapedTube, tube } from './pipe/solids';
import { arrow, hairline, line, shape } from './strokes';
import type { Draw } from './types';

const SAMPLES = 64;

/** The end of the pipe, side on: where station 0 is, which way to measure, and which part is scrap. */
export const drawWrapGuide =
  (wrap: Wrap, stations: number): Draw =>
  (frame) => {
    const scale = Math.min(
      (frame.height - 64) / wrap.od,
      96 / wrap.od,
      (frame.width - 210) / depthOf(wrap),
    );
    const [depth, radius] = [depthOf(wrap) * scale, (wrap.od * scale) / 2];
    const [x, axis] = [(frame.width - depth) / 2 + 24, frame.height / 2 - 7];
    const pipe = markedPipe({
      at: [x, axis],
      heading: RIGHT,
      radius,
      back: 76,
      stations,
      ordinate: (angle) => wrap.ordinate(angle) * scale,
    });
    const scrapEnd = (angle: number) => pipe.on(angle, depth + 52);
    const tail: Point = [x, axis + radius + 11];
    const tip = move(tail, RIGHT, Math.max(depth, 44) + radius * BULGE);
    return compose(
      frame,
      'Station 0 lies on the wrap line. Measure each ordinate from that line toward the scrap end.',
      [
        ...shapedTube(RIGHT, pipe.cut, scrapEnd, 'steel'),
        ...pipe.strokes,
        arrow(tail, tip, 'travel'),
      ],
      [
        ...pipe.stations,
        label('Wrap line', beside(pipe.on(0, 0), [-0.15, -1])),
        label('Scrap', beside(scrapEnd(0), UP), 'muted'),
        label('Keep', beside(pipe.on(Math.PI, -56), DOWN), 'muted'),
        label('Measure this way', beside(move(between(tail, tip), [26, 3]), DOWN), 'travel'),
      ],
    );
  };

/** The header from above, with the hole, its center line and its wrap line. */
export const drawHoleGuide =
  (wrap: Wrap, stations: number): Draw =>
  (frame) => {
    const scale = Math.min((frame.height - 56) / wrap.od, (frame.width - 170) / depthOf(wrap));
    const [depth, radius] = [depthOf(wrap) * scale, (wrap.od * scale) / 2];
    const zero: Point = [(frame.width - depth) / 2 + 20, frame.height / 2 - 6];
    const at = (along: number, across = 0) => move(zero, [along, across]);
    const edge = curveOf(wrap, SAMPLES).map(([around, ordinate]) =>
      at(ordinate * scale, -radius * Math.sin((2 * around) / wrap.od)),
    );
    return compose(
      frame,
      `Station 0 is where the wrap line crosses the center line, and ${stations / 2} is across the hole from it.`,
      [
        ...paint([tube([...at(-36), 0], [1, 0, 0], depth + 72, radius)]),
        { points: edge, fill: 'bore', tone: 'cutLine', width: 2.6 },
        line([at(-36), zero], 'edge', 1),
        line([at(depth), at(depth + 36)], 'edge', 1),
        line([at(0, -radius), at(0, radius)], 'edge', 1.8),
        arrow(at(0, radius + 10), at(Math.max(depth, 40), radius + 10), 'travel'),
      ],
      [
        label('Wrap line', beside(at(0, -radius), UP)),
        label(['Center line', 'Center'], beside(at(-36), LEFT)),
        label('Measure this way', beside(at(depth / 2, radius + 13), DOWN), 'travel'),
      ],
    );
  };

/** The cut unwrapped, running down the frame with one station to each row of the table beside it. */
export const drawUnwrapped =
  (wrap: Wrap, stations: number): Draw =>
  (frame) => {
    const curve = curveOf(wrap, SAMPLES);
    const row = frame.height / (stations + 0.5);
    const down = (row * stations) / girthOf(wrap);
    const out = Math.min(down, (frame.width - 8) / depthOf(wrap));
    const place = ([around, ordinate]: Point): Point => [
      4 + ordinate * out,
      row / 2 + around * down,
    ];
    const marks = marksOf(wrap, stations);
    return compose(
      frame,
      'The cut unwrapped, with each station level with its row.',
      [
        shape(curve.map(place), 'cut'),
        hairline(
          marks.flatMap(({ around, ordinate }) => [
            place([around, 0]),
            place([around, ordinate]),
            place([around, 0]),
          ]),
        ),
      ],
      [],
    );
  };
