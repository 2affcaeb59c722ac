import type { Vector } from '../calc';
import { boundsOf, fit, inset, RIGHT } from './geometry';
import { beside, compose, label } from './labels';
import { drawStack, measureStack, type PartLook } from './pipe/parts';
import { paint, tube } from './pipe/solids';
import { line } from './strokes';
import type { Draw, Frame } from './types';

const OUTWARD: Vector = [1, 0, 0];
const UPWARD: Vector = [0, -1, 0];

/** A stack side on after `stub` radii of pipe, as large as it goes in what the margins leave. */
function sideOn(
  parts: PartLook[],
  stub: number,
  frame: Frame,
  margins: [number, number, number, number],
  most: number,
) {
  const strokesAt = (at: Vector, radius: number) =>
    paint([
      ...(stub
        ? [tube([at[0] - stub * radius, at[1], 0], OUTWARD, stub * radius, radius, 'cut')]
        : []),
      ...drawStack(parts, { at, axis: OUTWARD, side: UPWARD, radius }),
    ]);
  const { place, scale } = fit(
    strokesAt([0, 0, 0], 10).flatMap(({ points }) => points),
    inset(frame, margins),
    most / 10,
  );
  const [x, y] = place([0, 0]);
  return {
    strokes: strokesAt([x, y, 0], 10 * scale),
    measureAt: x + measureStack(parts).reach * 10 * scale,
  };
}

/** An end as it is being built, with the point that the tape goes to. */
export const drawEnd =
  (parts: PartLook[], point: string, description: string): Draw =>
  (frame) => {
    const { strokes, measureAt } = sideOn(parts, 4, frame, [5, 84, 5, 6], 17);
    const { x, width } = boundsOf(strokes.flatMap(({ points }) => points));
    const words = (text: string, down: number) =>
      label(text, beside([x + width + 3, frame.height / 2 + down], RIGHT), 'travel');
    return compose(
      frame,
      `${description}. Measure to the ${point}.`,
      [
        ...strokes,
        {
          ...line(
            [
              [measureAt, 2],
              [measureAt, frame.height - 2],
            ],
            'travel',
            2,
          ),
          dashed: true,
        },
      ],
      [words('Measure', -9.5), words(`to ${point}`, 9.5)],
    );
  };

/** One part alone, for a button. */
export const drawPartIcon =
  (part: PartLook): Draw =>
  (frame) => ({
    strokes: sideOn([part], 0, frame, [2, 2, 2, 2], 9).strokes,
    labels: [],
    description: '',
  });
