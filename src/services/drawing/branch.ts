import { branchOrdinates, formatAngle, radians, stationAngles, type Display } from '../calc';
import { sizeName } from '../catalog';
import type { Branch } from '../solvers';
import { between, fit, inset, LEFT, move, polar, rectangle, RIGHT, type Point } from './geometry';
import { compose, label, letter } from './labels';
import { line, shape } from './strokes';
import type { Draw } from './types';

const OUTLINE = { headerOd: 4, branchOd: 3, angleDeg: 45 };
const SAMPLES = 32;

/** A branch seated on its header, side on, with its wrap line and station 0. */
export const drawBranch =
  (job: Branch | null, display: Display): Draw =>
  (frame) => {
    const { headerOd, branchOd, angleDeg } = job ?? OUTLINE;
    const angle = radians(angleDeg);
    const [header, branch] = [headerOd / 2, branchOd / 2];
    // A point `up` the branch from where the center lines meet, and `out` toward the crotch.
    const on = (up: number, out: number): Point =>
      move(move([0, 0], polar(-angle), up), polar(Math.PI / 2 - angle), out);
    const crotch = (header + branch * Math.cos(angle)) / Math.sin(angle);
    const top = crotch + Math.max(branch, header * 0.7);
    // From outside, the joint shows where the branch's outside meets the header.
    const ordinates = branchOrdinates({
      headerOd,
      branchDiameter: branchOd,
      angleDeg,
      stations: SAMPLES,
    });
    const seat = stationAngles(SAMPLES)
      .slice(0, SAMPLES / 2 + 1)
      .map((round, i) => on(crotch - (ordinates[i] ?? 0), branch * Math.cos(round)));
    const outline = [...seat, on(top, -branch), on(top, branch)];
    const xs = outline.map(([x]) => x);
    const [from, to]: [Point, Point] = [
      [Math.min(...xs) - headerOd * 0.8, -header],
      [Math.max(...xs) + headerOd * 0.6, header],
    ];

    const { place } = fit([...outline, from, to], inset(frame, [10, 40, 8, 40]));
    const [zero, heel] = [place(on(crotch, branch)), place(on(crotch, -branch))];
    const strokes = [
      shape(rectangle(from, to).map(place), 'key'),
      shape(outline.map(place), 'cut'),
      { ...line([zero, heel], 'onCut', 1.5), dashed: true },
    ];
    const named = (part: string, size?: string) =>
      size ? `${sizeName(size, display)} ${part.toLowerCase()}` : part;
    const [branchName, headerName] = [
      named('Branch', job?.branchSize),
      named('Header', job?.headerSize),
    ];

    return compose(
      frame,
      `${branchName} seated on its header${job ? ` at ${formatAngle(angleDeg)}` : ''}. Station 0 is in the crotch.`,
      strokes,
      [
        letter('0', move(zero, [15, -12]), 'ink'),
        { text: headerName, tone: 'ink', at: place(move(between(from, to), [0, header * 0.45])) },
        label(branchName, between(heel, place(on(top, -branch))), LEFT),
        job && label(formatAngle(angleDeg), move(zero, [26, -12]), RIGHT),
      ],
    );
  };
