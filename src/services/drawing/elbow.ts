import { cutElbow, formatAngle, formatLength, radians, type Display, type ElbowCut } from '../calc';
import { arc, DOWN, fit, inset, LEFT, move, polar, RIGHT, UP, type Point } from './geometry';
import { compose, ifRoom, label, letter } from './labels';
import { guide, line, shape } from './strokes';
import type { Draw } from './types';

/** The three tape marks, as the cards and the drawing both name them. */
export const ELBOW_MARKS = [
  { name: 'outerArc', label: 'Outside', letter: '1', tone: 'travel', across: 0.5 },
  { name: 'centerArc', label: 'Side', letter: '2', tone: 'offset', across: 0 },
  { name: 'innerArc', label: 'Throat', letter: '3', tone: 'run', across: -0.5 },
] as const;

export function describeElbow(elbow: ElbowCut, display: Display): string {
  const marks = ELBOW_MARKS.map(
    (mark) => `${formatLength(elbow[mark.name], display)} on the ${mark.label.toLowerCase()}`,
  );
  return `A 90 cut to ${formatAngle(elbow.angleDeg)} takes out ${formatLength(elbow.takeout, display)}. From one face, mark ${marks.join(', ')}.`;
}

/** A 90 standing on one face, with the part to keep in yellow. Before there are numbers it has no values. */
export const drawElbow =
  (job: ElbowCut | null, display: Display): Draw =>
  (frame) => {
    const { radius, od, angleDeg, takeout } = job ?? cutElbow({ radius: 3, od: 2, angleDeg: 50 });
    const outer = radius + od / 2;
    const { place, scale } = fit(
      [
        [-outer, -outer],
        [0, 0],
      ],
      inset(frame, [6, 130, 20, 90]),
    );
    const center = place([0, 0]);
    const turn = radians(angleDeg);
    const reach = (across: number) => (radius + od * across) * scale;
    const along = (across: number, from: number, to: number) =>
      arc(center, reach(across), Math.PI + from, Math.PI + to);
    const at = (across: number, angle: number) =>
      move(center, polar(Math.PI + angle), reach(across));
    const band = (from: number, to: number) => [...along(0.5, from, to), ...along(-0.5, to, from)];
    const foot = move(at(0.5, 0), LEFT, 26);
    const takeoutAt = move(foot, UP, (takeout * scale) / 2);

    const strokes = [
      { ...shape(band(turn, Math.PI / 2), 'key'), tone: 'outline' as const },
      shape(band(0, turn), 'cut', 0.3),
      guide([at(-0.5, 0), center, at(-0.5, turn)]),
      guide([move(foot, UP, takeout * scale), move(at(0, 0), UP, takeout * scale)]),
      line([foot, move(foot, UP, takeout * scale)], 'ink', 2),
      ...ELBOW_MARKS.map(({ across, tone }) => line(along(across, 0, turn), tone, 4)),
    ];
    const length = (inches: number) => formatLength(inches, display);
    const listed = (row: number): Point => [
      center[0] + 8,
      center[1] - outer * scale + 10 + row * 22,
    ];
    const description = job
      ? describeElbow(job, display)
      : 'A 90° elbow, marked from one face along its outside, side and throat.';
    // Badges on the arcs would hide a small elbow.
    const badged = od * scale > 56 && reach(-0.5) * turn > 26;

    return compose(frame, description, strokes, [
      ...ELBOW_MARKS.map((mark, row) =>
        label(
          `${mark.letter} ${mark.label}${job ? ` ${length(job[mark.name])}` : ''}`,
          listed(row),
          RIGHT,
          mark.tone,
        ),
      ),
      ...ELBOW_MARKS.map(
        (mark) => badged && letter(mark.letter, at(mark.across, turn / 2), mark.tone),
      ),
      letter('K', move(takeoutAt, LEFT, 16), 'ink'),
      job && label(length(takeout), move(takeoutAt, LEFT, 24), [-0.3, -1]),
      label('Face', at(0, 0), DOWN, 'muted'),
      job && label(formatAngle(angleDeg), center, RIGHT),
      angleDeg < 65 &&
        od * scale > 44 &&
        ifRoom(label('Scrap', at(0.2, turn / 2 + Math.PI / 4), DOWN, 'muted')),
    ]);
  };
