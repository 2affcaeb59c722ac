import { incomplete, invalid, ok, type Result } from './result';
import { HAIR, toSixteenths } from './units';

/** What one end of a piece gives up, in inches: its takeout, and the gap at the pipe. */
export interface Allowance {
  takeout: number;
  gap: number;
  /** How far the pipe goes into its socket. */
  depth?: number;
  /** The shortest piece that can be made for it: a close nipple. */
  shortest?: number;
}

export interface Cut {
  travel: number;
  ends: [Allowance, Allowance];
  length: number;
}

const givenUp = (a: Allowance, b: Allowance) => a.takeout + b.takeout + a.gap + b.gap;

const leastLength = (a: Allowance, b: Allowance) =>
  Math.max((a.depth ?? 0) + (b.depth ?? 0), a.shortest ?? 0, b.shortest ?? 0);

/** The shortest travel that two ends can be made up in. */
export const leastTravel = (a: Allowance, b: Allowance) =>
  givenUp(a, b) + Math.max(leastLength(a, b), 1 / 16);

/** cut = travel − both takeouts − both gaps. 42-1/2 between two 3″ takeouts is 36-1/2. */
export function cutLength(
  travel: number | null,
  a: Allowance | null,
  b: Allowance | null,
): Result<Cut> {
  if (travel === null || !a || !b) return incomplete;
  const length = travel - givenUp(a, b);
  const onTheTape = toSixteenths(length) / 16;
  if (onTheTape <= 0) return invalid('Takeouts exceed travel');
  if (Math.max(length, onTheTape) < leastLength(a, b) - HAIR) return invalid('Too tight');
  return ok({ travel, ends: [a, b], length });
}
