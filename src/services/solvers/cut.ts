import { cutLength, type Allowance, type Cut, type Result } from '../calc';
import { barePipe, type End, type Pipe } from '../catalog';
import type { CalculatorPatch, CalculatorStates } from '../records';

type CutState = CalculatorStates['cut'];

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

/** A typed takeout has no fitting behind it, and so no gap. */
function endAt(state: CutState, side: Side): Allowance | null {
  const takeout = state.inputs[`takeout${side}`];
  const filled = state[`end${side}`];
  return takeout === null ? null : { takeout, gap: filled?.gap ?? 0 };
}

export const solveCut = (state: CutState): Result<Cut> =>
  cutLength(state.inputs.travel, endAt(state, 'A'), endAt(state, 'B'));

export const fillEnd = (
  side: Side,
  { takeout, gap, fitting }: End,
  pipe: Pipe | null,
): CalculatorPatch<'cut'> => ({
  inputs: { [`takeout${side}`]: takeout },
  [`end${side}`]: { fitting, gap, pipe: barePipe(pipe) },
});
