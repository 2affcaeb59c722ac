import { formatLength, type Cut, type Display } from '../calc';
import { boundsOf, DOWN, UP } from './geometry';
import { beside, compose, label, lettered } from './labels';
import { drawStack, elbowLook, measureStack, type PartLook } from './pipe/parts';
import { paint, tube } from './pipe/solids';
import { dimension } from './strokes';
import type { Draw } from './types';

/** A typed takeout could be anything, and is drawn as a 90. */
const UNKNOWN = [elbowLook(90, 'other')];

/** A piece between its two ends. Before there are numbers it carries names only. */
export const drawCut =
  (cut: Cut | null, ends: (PartLook[] | undefined)[], display: Display): Draw =>
  (frame) => {
    const [partsA = [], partsB = []] = [0, 1].map(
      (i) => ends[i] ?? (cut?.ends[i]?.takeout === 0 ? [] : UNKNOWN),
    );
    const [reachA, reachB] = [measureStack(partsA).reach, measureStack(partsB).reach];
    const span = Math.min(frame.width - 84, 560);
    const radius = Math.min(
      13,
      Math.max(3.5, (frame.height - 44) / 10.5),
      (span * 0.72) / (reachA + reachB),
    );
    const [left, right] = [(frame.width - span) / 2, (frame.width + span) / 2];
    const axis = frame.height / 2 + 5;
    const [from, to] = [left + reachA * radius, right - reachB * radius];
    const stack = (parts: PartLook[], x: number, outward: number) =>
      drawStack(
        parts,
        { at: [x, axis, 0], axis: [outward, 0, 0], side: [0, -1, 0], radius },
        [0, 1, 0],
      );
    const pipe = paint([
      tube([from, axis, 0], [1, 0, 0], to - from, radius, 'cut'),
      ...stack(partsA, from, -1),
      ...stack(partsB, to, 1),
    ]);
    const bounds = boundsOf(pipe.flatMap(({ points }) => points));
    const travel = dimension([left, axis], [right, axis], UP, axis - bounds.y + 9, 'travel');
    const length = (inches: number) => formatLength(inches, display);
    const takeout = (i: 0 | 1, x: number) =>
      label(
        [cut ? `${'AB'[i]} ${length(cut.ends[i].takeout)}` : `Takeout ${'AB'[i]}`, `${'AB'[i]}`],
        [
          beside([x, bounds.y + bounds.height], DOWN),
          beside([i ? bounds.x + bounds.width : bounds.x, axis], [i * 2 - 1, 0]),
        ],
        'muted',
      );
    const description = cut
      ? `Travel of ${length(cut.travel)}, less takeouts of ${length(cut.ends[0].takeout)} and ${length(cut.ends[1].takeout)} and any gaps, leaves ${length(cut.length)} to cut.`
      : 'Travel runs from center to center of two fittings. The piece to cut is shorter by the takeout of each.';

    return compose(
      frame,
      description,
      [...travel.strokes, ...pipe],
      [
        lettered('T', cut ? length(cut.travel) : 'Travel', travel.place, 'travel'),
        label(
          cut ? [`Cut ${length(cut.length)}`, 'Cut'] : 'Cut',
          beside([(from + to) / 2, axis + radius], DOWN),
        ),
        takeout(0, left),
        takeout(1, right),
      ],
    );
  };
