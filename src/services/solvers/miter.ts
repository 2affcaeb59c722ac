import {
  andThen,
  countOf,
  formatAngle,
  formatLength,
  miter,
  miterOrdinate,
  trimmed,
  type Display,
  type Miter,
  type MiterPiece,
  type Result,
} from '../calc';
import { sizeName, timesSize, type Pipe } from '../catalog';
import type { CalculatorStates } from '../records';
import { chosenAngle } from './angleChoice';
import { outsideDiameter, type Wrap } from './wrap';

/** The bend radius until the user types one. */
export const usualRadius = ({ size }: Pipe) => timesSize(1.5, size);

export const formatCutAngle = ({ cutAngleDeg }: Miter) => `${trimmed(cutAngleDeg, 2)}°`;

export function solveMiter(state: CalculatorStates['miter'], pipe: Pipe): Result<Miter> {
  const radius = state.inputs.radius ?? usualRadius(pipe);
  return andThen(outsideDiameter(pipe), (od) =>
    andThen(chosenAngle(state), (turnDeg) => miter({ od, turnDeg, welds: state.welds, radius })),
  );
}

/** A line for each kind of piece in a bend of several welds. */
export function piecesInWords(job: Miter | null, display: Display): string[] {
  const line = (name: string, piece: MiterPiece) =>
    `${name}: ${(['long', 'center', 'short'] as const).map((side) => `${formatLength(piece[side], display)} ${side}`).join(', ')}`;
  return job?.pieces
    ? [line('2 end', job.pieces.end), line(`${job.welds - 1} middle`, job.pieces.middle)]
    : [];
}

export const miterWrap = (job: Miter, pipe: Pipe, display: Display): Wrap => ({
  title: `${sizeName(pipe.size, display)} miter, ${formatAngle(job.turnDeg)} turn`,
  detail: `${countOf(job.welds, 'weld')} · cut angle ${formatCutAngle(job)}`,
  od: job.od,
  zeroAt: 'at the throat, inside the bend',
  howToCut: job.pieces
    ? 'On a middle piece, set the two wrap lines its short length apart, with both 0s in line.'
    : 'Cut both pipes the same, with the torch in the plane of the cut.',
  ordinate: miterOrdinate(job),
});
