import {
  answerOf,
  branchOrdinate,
  incomplete,
  invalid,
  MIN_BRANCH_ANGLE,
  ok,
  radians,
  reasonOf,
  toSixteenths,
  wrapTakeout,
  type Result,
  type Saddle,
} from '../calc';
import { barePipe, diameterOf, FAMILY, steelPipe, type Pipe } from '../catalog';
import { wallKey, type CalculatorStates, type PipeChoice } from '../records';
import { chosenAngle } from './angleChoice';
import { depthOf, outsideDiameter, rootGapOf } from './wrap';

type BranchState = CalculatorStates['branch'];

export interface Branch extends Saddle {
  /** Tube is of no listed pipe. */
  header: Pipe | null;
  pipe: Pipe | null;
  branchOd: number;
  laidOutOn: BranchState['laidOutOn'];
  gap: number;
  takeout: number;
  depth: number;
  /** From the square end to the wrap line, given a center-to-end length. */
  toWrapLine: Result<number>;
}

export const measuredWall = (state: BranchState, choice: PipeChoice) =>
  state.wallFor === wallKey(state, choice) ? state.inputs.wall : null;

/** Only steel has walls listed. */
export const measuresWall = (
  { laidOutOn, schedule }: Pick<BranchState, 'laidOutOn' | 'schedule'>,
  { family }: PipeChoice,
) => laidOutOn === 'inside' && (schedule === 'measured' || FAMILY[family].pipe !== 'steel');

/** The two pipes. A diameter is 0 until it is known. The wall is null until measured, and undefined where none is listed. */
function pipesOf(state: BranchState, choice: PipeChoice) {
  const { tube, branchSize, schedule, laidOutOn, inputs } = state;
  const measured = measuredWall(state, choice);
  if (tube)
    return {
      header: null,
      pipe: null,
      headerOd: inputs.od ?? 0,
      branchOd: inputs.branchOd ?? 0,
      wall: measured ?? 0,
    };
  const header = barePipe(choice);
  const pipe = barePipe({ ...choice, size: branchSize, schedule: undefined });
  const wall =
    laidOutOn === 'outside'
      ? 0
      : schedule === 'measured' || !pipe || measuresWall(state, choice)
        ? measured
        : steelPipe(pipe.size).walls[schedule];
  return {
    header,
    pipe,
    wall,
    headerOd: (header && diameterOf(header)) ?? 0,
    branchOd: (pipe && diameterOf(pipe)) ?? 0,
  };
}

/** What is wrong with each input, so that the screen can say it beside that input. */
export function branchFaults(state: BranchState, choice: PipeChoice) {
  const { header, pipe, headerOd, branchOd, wall } = pipesOf(state, choice);
  const angleDeg = answerOf(chosenAngle(state));
  return {
    header: reasonOf(outsideDiameter(header)),
    branch:
      headerOd && branchOd > headerOd
        ? 'The branch is larger than its header'
        : pipe && !branchOd
          ? 'No diameter is listed for a branch of that size'
          : wall === undefined
            ? 'That schedule has no wall listed in this pipe. Pick another, or measure it'
            : undefined,
    wall:
      wall && branchOd && wall >= branchOd / 2
        ? 'Wall must be less than half the branch’s diameter'
        : undefined,
    angle:
      angleDeg && angleDeg < MIN_BRANCH_ANGLE
        ? `Branch angle must be from ${MIN_BRANCH_ANGLE}° to 90°`
        : undefined,
  };
}

export function solveBranch(state: BranchState, choice: PipeChoice): Result<Branch> {
  const fault = Object.values(branchFaults(state, choice)).find(Boolean);
  if (fault) return invalid(fault);
  const { wall, ...pipes } = pipesOf(state, choice);
  const angleDeg = answerOf(chosenAngle(state));
  if (!pipes.headerOd || !pipes.branchOd || typeof wall !== 'number' || !angleDeg)
    return incomplete;

  const saddle = { headerOd: pipes.headerOd, branchDiameter: pipes.branchOd - 2 * wall, angleDeg };
  const [takeout, gap, { length }] = [wrapTakeout(saddle), rootGapOf(choice), state.inputs];
  // The gap stands square to the header, so a lateral backs off by more than that.
  const toWrapLine = (length ?? 0) - takeout - gap / Math.sin(radians(angleDeg));
  return ok({
    ...pipes,
    ...saddle,
    gap,
    takeout,
    laidOutOn: wall > 0 ? 'inside' : 'outside',
    depth: depthOf({ ordinate: branchOrdinate(saddle) }),
    toWrapLine:
      length === null
        ? incomplete
        : toSixteenths(toWrapLine) > 0
          ? ok(toWrapLine)
          : invalid('Too short: it must reach past the takeout'),
  });
}
