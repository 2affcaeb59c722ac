import { incomplete, invalid, ok, type Result } from './result';
import { toSixteenths } from './units';

/** What one end of a piece gives up, in inches: its fitting's takeout and its weld gap. */
export interface Allowance {
  takeout: number;
  gap: number;
}

export interface Cut {
  travel: number;
  ends: [Allowance, Allowance];
  length: number;
}

/** cut = travel − both takeouts − both gaps. 42-1/2 between two 3″ takeouts is 36-1/2. */
export function cutLength(
  travel: number | null,
  a: Allowance | null,
  b: Allowance | null,
): Result<Cut> {
  if (travel === null || !a || !b) return incomplete;
  const length = travel - a.takeout - b.takeout - a.gap - b.gap;
  return toSixteenths(length) > 0
    ? ok({ travel, ends: [a, b], length })
    : invalid('Takeouts exceed travel');
}
