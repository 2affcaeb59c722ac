import {
  countOf,
  formatAngle,
  formatLength,
  rackAdvance,
  type Display,
  type Offset,
  type Vector,
} from '../calc';
import { boundsOf, distance, fit, inset, LEFT } from './geometry';
import { beside, caption, compose, lettered } from './labels';
import { pipeLine, radiusFor, type FitUp } from './pipe/line';
import { paint } from './pipe/solids';
import { describeOffset } from './simple';
import type { Draw } from './types';

/** A line's distance from the first, and its diameter. */
interface RackLook {
  across: number;
  od: number;
}

const OUTLINE = [0, 1, 2].map((across) => ({ across, od: 1 }));

/** Parallel lines through one offset, each turning further along than the one before. */
export const drawRack =
  (job: Offset | null, known: RackLook[] | null, fitUp: FitUp, display: Display): Draw =>
  (frame) => {
    const real = job && known;
    const lines = real ?? OUTLINE;
    const { run, offset, angleDeg } = (known && job) ?? { run: 2, offset: 2, angleDeg: 45 };
    const corners = ({ across }: RackLook) =>
      [0, 1].map((n) => [rackAdvance(across, angleDeg) + n * run, across - n * offset] as const);
    const { place, scale } = fit(
      lines.flatMap(corners),
      inset(frame, [13, 44, frame.height > 110 ? 30 : 13, 72]),
    );
    const widest = Math.max(...lines.map(({ od }) => od));
    const closest = Math.min(
      ...lines.slice(1).map(({ across }, i) => across - (lines[i]?.across ?? 0)),
    );
    const most = Math.min(9, Math.max(1.5, closest * scale * 0.36));
    const { x, width } = boundsOf(lines.flatMap(corners).map(place));
    const [left, right] = [Math.max(30, x - 70), Math.min(frame.width - 4, x + width + 70)];

    const drawn = lines.map((each) => {
      const [start = LEFT, end = LEFT] = corners(each).map(place);
      const radius =
        radiusFor(distance(start, end), angleDeg, fitUp, most) * Math.max(0.45, each.od / widest);
      const points: Vector[] = [
        [left, start[1], 0],
        [...start, 0],
        [...end, 0],
        [right, end[1], 0],
      ];
      return { solids: pipeLine(points, radius, fitUp), place: beside([left, start[1]], LEFT) };
    });

    return compose(
      frame,
      real
        ? `${countOf(lines.length, 'line')} side by side. ${describeOffset(job, display)}`
        : 'A rack: each line turns further along than the one before.',
      paint(drawn.flatMap(({ solids }) => solids)),
      [
        ...drawn.map((each, i) => lettered(String(i + 1), '', each.place, 'ink')),
        real &&
          caption(
            `Each travels ${formatLength(job.travel, display)} at ${formatAngle(angleDeg)}`,
            frame,
            'travel',
          ),
      ],
    );
  };
