import { countOf, formatAngle, formatLength, radians, type Display, type Miter } from '../calc';
import { formatCutAngle } from '../solvers';
import { DOWN, fit, inset, LEFT, move, polar, RIGHT, UP, type Point } from './geometry';
import { compose, ifRoom, label, letter } from './labels';
import { guide, line, shape } from './strokes';
import type { Draw } from './types';

const OUTLINE = { od: 1, turnDeg: 45, welds: 1, radius: 0 };

/** The assembled bend, side on, with the cutback marked at its first weld. */
export const drawMiter =
  (job: Miter | null, display: Display): Draw =>
  (frame) => {
    const { od, turnDeg, welds, radius } = job ?? OUTLINE;
    const step = radians(turnDeg) / welds;
    const half = welds > 1 ? radius * Math.tan(step / 2) : 0;
    const tail = half + od * (welds > 1 ? 0.6 : 1.6);

    // Each joint is a line across the pipe, from the throat through the center to the heel.
    const across = (center: Point, heading: number, width: number) => {
      const inward = polar(-heading - Math.PI / 2);
      return {
        center,
        throat: move(center, inward, width / 2),
        heel: move(center, inward, -width / 2),
      };
    };
    const first = across([0, 0], step / 2, od / Math.cos(step / 2));
    const joints = [across([-tail, 0], 0, od), first];
    let center = first.center;
    for (let weld = 1; weld < welds; weld++) {
      center = move(center, polar(-step * weld), 2 * half);
      joints.push(across(center, step * (weld + 0.5), od / Math.cos(step / 2)));
    }
    const last = across(move(center, polar(-step * welds), tail), step * welds, od);
    joints.push(last);

    const { place } = fit(
      joints.flatMap(({ throat, heel }) => [throat, heel]),
      inset(frame, [12, 64, 34, 64]),
    );
    const [square, heel, throat] = [place([0, od / 2]), place(first.heel), place(first.throat)];
    const strokes = [
      ...joints.slice(1).map((to, i) => {
        const from = joints[i] ?? to;
        return shape(
          [from.throat, to.throat, to.heel, from.heel].map(place),
          i % 2 ? 'cutPale' : 'cut',
        );
      }),
      guide(joints.map((joint) => place(joint.center))),
      line([place(first.center), move(square, DOWN, 8), move(heel, DOWN, 8), heel], 'travel', 2),
    ];
    const description = job
      ? `A ${formatAngle(turnDeg)} bend in ${countOf(welds, 'weld')}, each cut at ${formatCutAngle(job)} with a cutback of ${formatLength(job.cutback, display)}. Station 0 is at the throat.`
      : 'A mitered bend. Station 0 is at the throat, inside the bend.';

    return compose(frame, description, strokes, [
      letter('0', move(throat, [-0.4, -1], 15), 'ink'),
      letter('B', move(square, DOWN, 21), 'travel'),
      label('Throat', move(throat, [-1, -1], 17), LEFT),
      label(
        job ? formatLength(job.cutback, display) : 'Cutback',
        move(square, [12, 21]),
        RIGHT,
        'travel',
      ),
      job && label(`${formatAngle(turnDeg)} turn`, place(last.heel), RIGHT),
      job && label(`Cut ${formatCutAngle(job)}`, move(square, [-12, 21]), LEFT),
      job &&
        welds > 1 &&
        ifRoom(
          label(`Radius ${formatLength(radius, display)}`, move(throat, [-40, -34]), UP, 'muted'),
        ),
    ]);
  };
