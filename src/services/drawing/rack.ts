import { countOf, rackAdvance, type Display, type Offset, type Result, type Vector } from '../calc';
import type { Joint } from '../catalog';
import { SIZE } from '../theme';
import { boundsOf, distance, DOWN, fit, inset, LEFT } from './geometry';
import { beside, compose, label, lettered } from './labels';
import { pipeLine, radiusFor } from './pipe/line';
import { paint } from './pipe/solids';
import { describeOffset } from './simple';
import { dimension, guide } from './strokes';
import { mirrored, turnButtons, type Turn } from './turns';
import type { Draw } from './types';

interface RackLook {
  /** From the first line. */
  across: number;
  od: number;
  cut?: Result<unknown>;
}

/** Parallel lines through one offset, each turning further along than the one before. */
export const drawRack =
  (
    job: Offset | null,
    given: RackLook[],
    joint: Joint,
    { falls, left }: Turn,
    display: Display,
  ): Draw =>
  (frame) => {
    const lines = job ? given : given.map((line, across) => ({ ...line, across }));
    const { run, offset, angleDeg } = job ?? { run: 2, offset: 2, angleDeg: 45 };
    const turned = mirrored(left, falls);
    const corners = ({ across }: RackLook) =>
      [0, 1].map((n) => turned([rackAdvance(across, angleDeg) + n * run, across - n * offset]));
    const outer = frame.height > 130 ? 44 : 22;
    const { place, scale } = fit(
      lines.flatMap(corners),
      inset(frame, falls ? [outer, 92, 13, 92] : [13, 92, outer, 92]),
    );
    const widest = Math.max(...lines.map(({ od }) => od));
    const closest =
      scale * Math.min(...lines.slice(1).map(({ across }, i) => across - (lines[i]?.across ?? 0)));
    const { x, width } = boundsOf(lines.flatMap(corners).map(place));
    const sides = [Math.max(68, x - 70), Math.min(frame.width - 68, x + width + 70)];
    const [from = 0, to = 0] = left ? sides.reverse() : sides;

    const drawn = lines.map((each) => {
      const [start = LEFT, end = LEFT] = corners(each).map(place);
      const fitUp = { joint, tooTight: each.cut?.status === 'invalid' };
      const radius =
        radiusFor(
          distance(start, end),
          angleDeg,
          fitUp,
          Math.min(9, Math.max(1.5, closest * 0.36)),
        ) * Math.max(0.45, each.od / widest || 1);
      const points: Vector[] = [
        [from, start[1], 0],
        [...start, 0],
        [...end, 0],
        [to, end[1], 0],
      ];
      return { start, radius, solids: pipeLine(points, radius, fitUp) };
    });
    const [{ start: first = LEFT } = {}, { start: last = LEFT, radius = 0 } = {}] = [
      drawn[0],
      drawn.at(-1),
    ];
    const stagger = dimension([first[0], last[1]], last, turned(DOWN), radius + 8, 'offset');
    // Where the lines are too close for a number each, only the outer two have one.
    const numbers = drawn.map(({ start }, i) => {
      const lean = closest >= SIZE.mark ? 0 : i === 0 ? -1 : i === lines.length - 1 ? 1 : null;
      return (
        lean !== null &&
        lettered(String(i + 1), '', beside([from, start[1]], turned([-1, lean * 0.2])), 'ink')
      );
    });

    return compose(
      frame,
      job
        ? `${countOf(lines.length, 'line')} side by side. ${describeOffset(job, display)}`
        : 'A rack: each line turns further along than the one before.',
      [
        guide([first, [first[0], last[1]]]),
        ...stagger.strokes,
        ...paint(drawn.flatMap(({ solids }) => solids)),
      ],
      [...numbers, label([`Stagger of line ${lines.length}`, 'Stagger'], stagger.place, 'offset')],
      turnButtons(frame),
    );
  };
