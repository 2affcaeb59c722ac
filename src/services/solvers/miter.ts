import {
  andThen,
  countOf,
  formatAngle,
  formatLength,
  incomplete,
  miter,
  miterOrdinate,
  ok,
  roundAsShown,
  trimmed,
  type Display,
  type Miter,
  type Result,
} from '../calc';
import { barePipe, timesSize, gapInWords, tubeOf, type Pipe } from '../catalog';
import type { NewPiece } from '../cutlist';
import type { CalculatorStates, PipeChoice } from '../records';
import { chosenAngle } from './angleChoice';
import { outsideDiameter, rootGapOf, shapedEnd, sizeOrDiameter, type Wrap } from './wrap';

type MiterState = CalculatorStates['miter'];

/** Tube is of no listed pipe. */
export type MiterJob = Miter & { pipe: Pipe | null };

/** The bend radius until the user types one. */
export const usualRadius = ({ tube, inputs }: MiterState, { size }: PipeChoice) =>
  tube ? inputs.od && 1.5 * inputs.od : size === null ? null : timesSize(1.5, size);

export const formatCutAngle = ({ cutAngleDeg }: Miter) => `${trimmed(cutAngleDeg, 2)}°`;

export function solveMiter(state: MiterState, choice: PipeChoice): Result<MiterJob> {
  const { tube, welds, inputs } = state;
  const pipe = tube ? null : barePipe(choice);
  const bend = {
    welds,
    leg: inputs.length,
    gap: rootGapOf(choice),
    radius: inputs.radius ?? usualRadius(state, choice) ?? 0,
  };
  return andThen(tube ? (inputs.od ? ok(inputs.od) : incomplete) : outsideDiameter(pipe), (od) =>
    andThen(chosenAngle(state), (turnDeg) =>
      andThen(miter({ ...bend, od, turnDeg }), (job) => ok({ ...job, pipe })),
    ),
  );
}

/** A bend's end pieces, and any between them. */
export const miterKinds = (welds: number) =>
  (
    [
      { kind: 'end', quantity: 2 },
      { kind: 'middle', quantity: welds - 1 },
    ] as const
  ).filter(({ quantity }) => quantity > 0);

const kindsOf = ({ pieces, welds }: Miter) =>
  miterKinds(welds).flatMap((each) => {
    const lengths = pieces?.[each.kind];
    return lengths ? { ...each, ...lengths } : [];
  });

/** A line for each kind of piece in a bend. */
export const piecesInWords = (job: Miter, display: Display) =>
  kindsOf(job).map(
    (piece) =>
      `${countOf(piece.quantity, piece.kind)}: ${(['long', 'center', 'short'] as const).map((side) => `${formatLength(piece[side], display)} ${side}`).join(', ')}`,
  );

export const miterPieces = (job: MiterJob, display: Display): NewPiece[] =>
  kindsOf(job).map(({ kind, quantity, long }) => ({
    quantity,
    name: `Miter, ${kind}`,
    length: roundAsShown(long, display),
    pipe: job.pipe ?? tubeOf(job.od),
    ends: `To the long point. ${kind === 'end' ? 'One end' : 'Both ends'} cut at ${formatCutAngle(job)} · ${gapInWords(job.gap, display)}`,
    equation: '',
    cut: 0,
  }));

export const miterWrap = (job: MiterJob, display: Display): Wrap => ({
  title: `${sizeOrDiameter(job.pipe?.size, job.od, display)} miter, ${formatAngle(job.turnDeg)} turn`,
  ordinate: miterOrdinate(job),
  ...shapedEnd(
    job.od,
    [
      `${countOf(job.welds, 'weld')} · cut angle ${formatCutAngle(job)}${job.welds > 1 ? ` · radius ${formatLength(job.radius, display)}` : ''} · ${gapInWords(job.gap, display)}`,
      ...piecesInWords(job, display),
    ],
    'at the throat, inside the bend',
    job.welds > 1
      ? 'On a middle piece, set the two wrap lines its short length apart, with both 0s in line.'
      : 'Cut both pipes the same, with the torch in the plane of the cut.',
    display,
  ),
});
