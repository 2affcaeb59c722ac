import { curveOf, girthOf, marksOf, type Wrap } from '../solvers';
import { DOWN, LEFT, move, UP, type Point } from './geometry';
import { compose, label, letter } from './labels';
import { hairline, line, shape } from './strokes';
import type { Draw } from './types';

const SAMPLES = 64;

const deepest = (curve: Point[]) => Math.max(...curve.map(([, ordinate]) => ordinate));

/** The end of the pipe, side on: where station 0 is, which way to measure, and which part is scrap. */
export const drawWrapGuide =
  (wrap: Wrap, stations: number): Draw =>
  (frame) => {
    const curve = curveOf(wrap, SAMPLES).slice(0, SAMPLES / 2 + 1);
    const scale = Math.min((frame.height - 80) / wrap.od, (frame.width - 190) / deepest(curve));
    const depth = deepest(curve) * scale;
    const radius = (wrap.od * scale) / 2;
    const [x, axis] = [(frame.width - depth) / 2 + 12, frame.height / 2 - 9];
    const [top, bottom] = [axis - radius, axis + radius];
    const cut = curve.map(([around, ordinate]): Point => [
      x + ordinate * scale,
      axis - radius * Math.cos((2 * around) / wrap.od),
    ]);
    const [keepEnd, scrapEnd] = [x - 100, x + depth + 70];
    const tip: Point = [x + Math.max(depth, 44), bottom + 20];

    return compose(
      frame,
      `Station 0 lies on the wrap line, and goes ${wrap.zeroAt}. Measure each ordinate from the wrap line toward the scrap end.`,
      [
        { ...shape([...cut, [scrapEnd, bottom], [scrapEnd, top]], 'key'), tone: 'outline' },
        shape([...cut, [keepEnd, bottom], [keepEnd, top]], 'cut'),
        line(
          [
            [x, top - 14],
            [x, bottom + 26],
          ],
          'ink',
          2,
        ),
        line(
          [
            [x, top],
            [x, bottom],
          ],
          'onCut',
          2,
        ),
        line([[x, tip[1]], tip, move(tip, [-8, -6]), tip, move(tip, [-8, 6])], 'travel'),
      ],
      [
        letter('0', [x - 14, top], 'ink'),
        radius > 28 && letter(String(stations / 4), [x - 14, axis], 'ink'),
        letter(String(stations / 2), [x - 14, bottom], 'ink'),
        { text: 'Keep', tone: 'onCut', at: [x - 64, axis] },
        { text: 'Scrap', tone: 'ink', at: [scrapEnd - 32, axis] },
        label('Wrap line', [x + 34, top - 8], UP),
        label('Station', [x - 26, top - 13], LEFT),
        label('Measure this way', [x + 60, tip[1] + 4], DOWN, 'travel'),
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
    const out = Math.min(down, (frame.width - 30) / deepest(curve));
    const place = ([around, ordinate]: Point): Point => [
      14 + ordinate * out,
      row / 2 + around * down,
    ];
    const marks = marksOf(wrap, stations);
    return compose(
      frame,
      'The cut unwrapped, with the same station numbers as the table.',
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
      marks.map(({ station, around, ordinate }) =>
        letter(String(station), place([around, ordinate]), 'ink'),
      ),
    );
  };
