import {
  answerOf,
  branchOrdinate,
  formatAngle,
  formatFine,
  incomplete,
  invalid,
  MIN_BRANCH_ANGLE,
  ok,
  reasonOf,
  type Display,
  type Result,
  type Saddle,
} from '../calc';
import { diameterOf, FAMILY, scheduleName, sizeName, steelPipe, type Pipe } from '../catalog';
import type { CalculatorStates } from '../records';
import { chosenAngle } from './angleChoice';
import { outsideDiameter, type Wrap } from './wrap';

type BranchState = CalculatorStates['branch'];

export interface Branch extends Saddle {
  headerSize: string;
  branchSize: string;
  branchOd: number;
  laidOutOn: BranchState['laidOutOn'];
}

/** A branch is the same kind of pipe as its header. It is 0 where none is listed. */
const odOf = (size: string, header: Pipe | null) =>
  diameterOf({ family: header?.family ?? 'butt-weld', size }) ?? 0;

/** The wall that comes off the branch's diameter: null until measured, undefined where none is listed. */
function wallOf({ branchSize, schedule, laidOutOn, inputs }: BranchState, header: Pipe | null) {
  if (laidOutOn === 'outside') return 0;
  if (schedule === 'measured' || !branchSize) return inputs.wall;
  return !header || FAMILY[header.family].pipe === 'steel'
    ? steelPipe(branchSize).walls[schedule]
    : undefined;
}

/** What is wrong with each input, so that the screen can say it beside that input. */
export function branchFaults(state: BranchState, header: Pipe | null) {
  const { branchSize } = state;
  const branchOd = branchSize ? odOf(branchSize, header) : 0;
  const wall = wallOf(state, header);
  const angleDeg = answerOf(chosenAngle(state));
  const tooLarge = header && branchOd > odOf(header.size, header);
  return {
    header: reasonOf(outsideDiameter(header)),
    branch: tooLarge
      ? 'The branch is larger than its header'
      : branchSize && !branchOd
        ? 'No diameter is listed for a branch of that size'
        : wall === undefined
          ? 'That schedule has no wall listed in this pipe. Pick another, or measure it'
          : undefined,
    wall:
      wall && branchSize && wall >= branchOd / 2
        ? 'Wall must be less than half the branch’s diameter'
        : undefined,
    angle:
      angleDeg && angleDeg < MIN_BRANCH_ANGLE ? 'Branch angle must be from 30° to 90°' : undefined,
  };
}

export function solveBranch(state: BranchState, header: Pipe | null): Result<Branch> {
  const fault = Object.values(branchFaults(state, header)).find(Boolean);
  if (fault) return invalid(fault);
  const { branchSize, laidOutOn } = state;
  const wall = wallOf(state, header) ?? null;
  const angleDeg = answerOf(chosenAngle(state));
  if (!header || !branchSize || wall === null || !angleDeg) return incomplete;

  const branchOd = odOf(branchSize, header);
  const headerOd = odOf(header.size, header);
  return ok({
    headerSize: header.size,
    headerOd,
    branchSize,
    branchOd,
    branchDiameter: branchOd - 2 * wall,
    laidOutOn,
    angleDeg,
  });
}

const layoutBasis = ({ laidOutOn, branchDiameter }: Branch, display: Display) =>
  `Laid out on the branch’s ${laidOutOn} diameter, ${formatFine(branchDiameter, display)}`;

export const wallName = ({ schedule }: Pick<BranchState, 'schedule'>) =>
  `${schedule === 'measured' ? 'measured' : scheduleName(schedule)} wall`;

export const branchWrap = (job: Branch, display: Display): Wrap => ({
  title: `${sizeName(job.branchSize, display)} on ${sizeName(job.headerSize, display)}, ${formatAngle(job.angleDeg)} ${job.angleDeg === 90 ? 'tee' : 'lateral'}`,
  detail: layoutBasis(job, display),
  od: job.branchOd,
  zeroAt:
    job.angleDeg === 90
      ? 'on top of the header, in line with it'
      : 'in the crotch, the tight side of the joint',
  howToCut: `Cut with the torch aimed at the pipe’s center, then ${job.laidOutOn === 'inside' ? 'bevel' : 'grind the inside edge to seat it'}.`,
  ordinate: branchOrdinate(job),
});
