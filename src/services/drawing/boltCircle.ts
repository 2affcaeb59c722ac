import { tighteningOrder } from '../catalog';
import { boxAround, move, polar, sample, type Point } from './geometry';
import { shape } from './strokes';
import type { Draw } from './types';

/** A flange's face, each stud numbered in the order that it is tightened. */
export const drawBoltCircle =
  (studs: number): Draw =>
  ({ width, height }) => {
    const center: Point = [width / 2, height / 2];
    const outer = Math.min(width, height) / 2 - 2;
    const circle = outer - 16;
    const stud = Math.min(26, 2 * circle * Math.sin(Math.PI / studs));
    const disc = (radius: number) =>
      sample(48, (share) => move(center, polar(share * 2 * Math.PI), radius));
    const order = tighteningOrder(studs);
    return {
      description: `${studs} studs. Clockwise from the top, they are tightened in the order ${order.join(', ')}.`,
      strokes: [
        shape(disc(outer), 'steel'),
        shape(disc(circle - 18), 'steelLight'),
        shape(disc((circle - 18) * 0.72), 'surface'),
      ].map((stroke) => ({ ...stroke, tone: 'edge' })),
      labels: order.map((turn, hole) => {
        // Bolt holes straddle the center lines.
        const at = move(center, polar(((hole + 0.5) / studs - 0.25) * 2 * Math.PI), circle);

        return { text: '', letter: String(turn), tone: 'ink', at, box: boxAround(at, stud, stud) };
      }),
    };
  };
