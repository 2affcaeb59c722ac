import { branchOrdinate, formatAngle, radians, wrapTakeout, type Display } from '../calc';
import { sizeName } from '../catalog';
import type { Branch } from '../solvers';
import { DOWN, fit, inset, move, polar, sample, type Point } from './geometry';
import { beside, compose, label } from './labels';
import { BULGE, markedPipe } from './pipe/marked';
import { paint, tube } from './pipe/solids';
import { line } from './strokes';
import type { Draw } from './types';

const OUTLINE = { headerOd: 4, branchOd: 3, angleDeg: 45 };

/** A branch seated on its header, side on, with its wrap line, its stations and its cut. */
export const drawBranch =
  (job: Branch | null, stations: number, display: Display): Draw =>
  (frame) => {
    const { headerOd, branchOd, angleDeg } = job ?? OUTLINE;
    const [header, branch] = [headerOd / 2, branchOd / 2];
    const outward = polar(-radians(angleDeg));
    // From outside, the joint shows where the branch's outside meets the header.
    const saddle = { headerOd, branchDiameter: branchOd, angleDeg };
    const marked = (at: Point, scale: number) =>
      markedPipe({
        at: move(at, outward, wrapTakeout(saddle) * scale),
        heading: [-outward[0], -outward[1]],
        radius: branch * scale,
        back: Math.max(branch * 1.2, header * 0.7) * scale,
        stations,
        ordinate: (angle) => branchOrdinate(saddle)(angle) * scale,
      });
    const outline = marked([0, 0], 1).strokes.flatMap(({ points }) => points);
    const xs = outline.map(([x]) => x);
    const [from, to] = [Math.min(0, ...xs) - headerOd * 0.7, Math.max(...xs) + headerOd * 0.4];

    const { place, scale } = fit(
      [...outline, [from - header * BULGE, -header], [to + header * BULGE, header]],
      inset(frame, frame.height > 110 ? [24, 24, 22, 24] : [6, 24, 4, 24]),
    );
    const pipe = marked(place([0, 0]), scale);
    const level = Math.sqrt(1 - BULGE ** 2);
    const strokes = [
      ...paint([
        tube(
          [...place([from, 0]), 0],
          [level, 0, BULGE],
          ((to - from) * scale) / level,
          header * scale,
        ),
      ]),
      { ...line([place([from, 0]), place([to - header * BULGE, 0])], 'edge', 0.6), dashed: true },
      ...pipe.strokes,
    ];
    const named = (part: string, size?: string) =>
      size ? [`${sizeName(size, display)} ${part.toLowerCase()}`, part] : [part];
    const heelSide: Point = [-pipe.left[0], -pipe.left[1]];

    return compose(
      frame,
      `${named('Branch', job?.pipe?.size)[0]} seated on its header${job ? ` at ${formatAngle(angleDeg)}` : ''}. Station 0 is in the crotch.`,
      strokes,
      [
        ...pipe.stations,
        label('Wrap line', beside(pipe.on(Math.PI, 0), heelSide)),
        label(
          'Cut line',
          [beside(pipe.cut(Math.PI), [-1, -0.5]), beside(pipe.cut(0), [1, -0.5])],
          'error',
        ),
        label(
          named('Header', job?.header?.size),
          sample(2, (share) =>
            beside(place([(from + to) / 2 + (to - from) * share * 0.5, header]), DOWN),
          ),
          'muted',
        ),
      ],
    );
  };
