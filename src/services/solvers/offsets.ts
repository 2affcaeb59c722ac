import {
  andThen,
  answerOf,
  nearestStockAngle,
  offsetAtAngle,
  offsetInRun,
  roundAsShown,
  trueOffset,
  type Display,
  type Offset,
  type Result,
} from '../calc';
import { slotOf, standInFor, type MyFitting, type Pipe } from '../catalog';
import type { CalculatorStates } from '../records';
import { chosenAngle } from './angleChoice';

export type OffsetTab = 'rolling' | 'simple';

function offsetOf(state: CalculatorStates[OffsetTab | 'rack']): number | null {
  if (state.tab !== 'rolling') return state.inputs.offset;
  const { set, roll } = state.inputs;
  return set === null || roll === null ? null : trueOffset(set, roll);
}

export function solveOffset(state: CalculatorStates[OffsetTab | 'rack']): Result<Offset> {
  if (state.angleMode === 'run') return offsetInRun(offsetOf(state), state.inputs.run);
  return andThen(chosenAngle(state), (angleDeg) => offsetAtAngle(offsetOf(state), angleDeg));
}

/**
 * An angle worked out from lengths takes the user's fitting for just that angle, or else the stock
 * one that is within 0.5°, or whose run shows the same.
 */
export function elbowAngle(
  { angleDeg, offset, run }: Omit<Offset, 'travel'>,
  pipe: Pipe | null,
  saved: MyFitting[],
  display: Display,
): number {
  if (pipe && standInFor(saved, slotOf(pipe, angleDeg))) return angleDeg;
  const stock = nearestStockAngle(angleDeg);
  const stockRun = answerOf(offsetAtAngle(offset, stock))?.run ?? NaN;
  const isClose =
    Math.abs(stock - angleDeg) <= 0.5 ||
    roundAsShown(stockRun, display) === roundAsShown(run, display);
  return isClose ? stock : angleDeg;
}
