import { cutElbow, formatAngle, formatLength, radians, type Display, type ElbowCut } from '../calc';
import { arc, DOWN, fit, inset, move, polar, RIGHT, UP } from './geometry';
import { beside, compose, label, lettered } from './labels';
import { bend, paint, type Material } from './pipe/solids';
import { dimension, guide, line } from './strokes';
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
      inset(frame, [9, 92, 27, 104]),
    );
    const center = place([0, 0]);
    const turn = radians(angleDeg);
    // The outside's and the throat's marks lie just off the steel.
    const reach = (across: number) => Math.max(0, (radius + od * across) * scale + across * 10);
    const at = (across: number, angle: number) =>
      move(center, polar(Math.PI + angle), reach(across));
    const part = (from: number, to: number, material: Material) => {
      const [enters, leaves] = [polar(from - Math.PI / 2), polar(to - Math.PI / 2)];
      const toCorner = radius * scale * Math.tan((to - from) / 2);
      const corner = move(at(0, from), enters, toCorner);
      return to - from > 0.002
        ? [
            bend(
              [...corner, 0],
              [...enters, 0],
              [...leaves, 0],
              toCorner,
              (od * scale) / 2,
              material,
            ),
          ]
        : [];
    };
    const mark = (across: number) => arc(center, reach(across), Math.PI, Math.PI + turn);
    const level = move(center, UP, takeout * scale);
    const taken = dimension(center, level, RIGHT, 8, 'ink');

    const strokes = [
      guide([at(0, 0), center, at(0, turn)]),
      ...paint([...part(turn, Math.PI / 2, 'steel'), ...part(0, turn, 'cut')]),
      guide([move(at(0, 0), UP, takeout * scale), level]),
      ...taken.strokes,
      line(mark(0), 'background', 6),
      ...ELBOW_MARKS.map(({ across, tone }) => line(mark(across), tone, 3.5)),
    ];
    const places = [
      [0.5, 1].map((share) => beside(at(0.5, turn * share), polar(Math.PI + turn * share))),
      beside(move(at(0, 0), RIGHT, 10), [-1, 2]),
      beside(move(at(-0.5, 0), [-6, 1]), [1, 2]),
    ];
    const figure = (name: string, inches?: number) =>
      inches === undefined
        ? name
        : [`${name} ${formatLength(inches, display)}`, formatLength(inches, display)];

    return compose(
      frame,
      job
        ? describeElbow(job, display)
        : 'A 90° elbow, marked from one face along its outside, side and throat.',
      strokes,
      [
        ...ELBOW_MARKS.map((each, i) =>
          lettered(
            each.letter,
            figure(each.label, job?.[each.name]),
            places[i] ?? beside(center, DOWN),
            each.tone,
          ),
        ),
        lettered('K', figure('Takeout', job?.takeout), taken.place, 'ink'),
        angleDeg < 80 && label('Scrap', beside(at(0.2, Math.PI / 2), RIGHT), 'muted'),
        job && label(formatAngle(angleDeg), beside(at(0.5, turn), polar(Math.PI + turn))),
      ],
    );
  };
