import {
  andThen,
  countOf,
  formatAngle,
  miter,
  miterOrdinates,
  trimmed,
  type Display,
  type Miter,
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

export const miterWrap = (job: Miter, pipe: Pipe, display: Display): Wrap => ({
  title: `${sizeName(pipe.size, display)} miter, ${formatAngle(job.turnDeg)} turn`,
  detail: `${countOf(job.welds, 'weld')} · cut angle ${formatCutAngle(job)}`,
  od: job.od,
  zeroAt: 'at the throat, inside the bend',
  howToCut: job.pieces
    ? 'On a middle piece, set the two wrap lines its short length apart, with both 0s in line.'
    : 'Cut both pipes the same, with the torch in the plane of the cut.',
  ordinates: (stations) => miterOrdinates(job, stations),
});
