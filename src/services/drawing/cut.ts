import { formatLength, type Cut, type Display } from '../calc';
import type { EndFitting } from '../catalog';
import { BORE, FITTING_DEPTH, fittingShape } from './fittingShape';
import { DOWN, rectangle, UP, type Point } from './geometry';
import { compose, ifRoom, label, letter } from './labels';
import { guide, line, shape } from './strokes';
import type { Draw } from './types';

/** A fitting is drawn no shorter than this, or its shape could not be told. */
const LEAST_TAKEOUT = 24;

/** A piece between its two fittings. Before there are numbers it carries names only. */
export const drawCut =
  (cut: Cut | null, fittings: (EndFitting | null)[], display: Display): Draw =>
  (frame) => {
    const span = Math.min(frame.width - 76, 560);
    const [left, middle, right] = [
      (frame.width - span) / 2,
      frame.width / 2,
      (frame.width + span) / 2,
    ];
    const axis = frame.height / 2 + 2;
    const top = axis - Math.min(56, frame.height * 0.27);
    const length = (inches: number) => formatLength(inches, display);

    const endOf = (i: 0 | 1, center: number, outward: 1 | -1) => {
      const end = cut?.ends[i];
      const real = cut ? (cut.ends[i].takeout / cut.travel) * span : LEAST_TAKEOUT * 1.6;
      const takeout = real === 0 ? 0 : Math.max(real, LEAST_TAKEOUT);
      const face = center - outward * Math.min(takeout, span - LEAST_TAKEOUT - 12);
      const toFrame = ([x, y]: Point): Point => [face + outward * x, axis + y];
      const name = i === 0 ? 'A' : 'B';
      return {
        enlarged: takeout > real * 1.25,
        pipeEnd: face - outward * (end?.gap ? 4 : 0),
        strokes: [
          ...fittingShape(fittings[i] ?? null, Math.abs(center - face)).map((stroke) => ({
            ...stroke,
            points: stroke.points.map(toFrame),
          })),
          guide([
            [center, top - 8],
            [center, axis],
          ]),
        ],
        label: label(
          end ? `${name} ${length(end.takeout)}` : `Takeout ${name}`,
          [center, axis + FITTING_DEPTH - 4],
          DOWN,
          'muted',
        ),
      };
    };
    const [a, b] = [endOf(0, left, -1), endOf(1, right, 1)];
    const [upper, lower] = [axis - BORE / 2, axis + BORE / 2];

    const strokes = [
      ...a.strokes,
      ...b.strokes,
      line(
        [
          [left, top],
          [right, top],
        ],
        'travel',
      ),
      shape(rectangle([a.pipeEnd, upper], [b.pipeEnd, lower]), 'cut'),
    ];
    const description = cut
      ? `Travel of ${length(cut.travel)}, less takeouts of ${length(cut.ends[0].takeout)} and ${length(cut.ends[1].takeout)} and any gaps, leaves ${length(cut.length)} to cut.`
      : 'Travel runs from center to center of two fittings. The piece to cut is shorter by the takeout of each.';

    return compose(frame, description, strokes, [
      letter('T', [middle, top], 'travel'),
      label(
        cut ? `Travel ${length(cut.travel)}` : 'Travel',
        top > 36 ? [middle, top - 11] : [middle - 10, top],
        top > 36 ? UP : [-1, -1],
        'travel',
      ),
      label(
        cut ? `Cut ${length(cut.length)}` : 'Cut length',
        [(a.pipeEnd + b.pipeEnd) / 2, lower],
        DOWN,
      ),
      a.label,
      b.label,
      (a.enlarged || b.enlarged) &&
        ifRoom(label('Fittings enlarged', [middle, axis + FITTING_DEPTH - 4], DOWN, 'muted')),
    ]);
  };
