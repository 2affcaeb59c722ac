import { incomplete, invalid, ok, type Result } from './result';
import { degrees, radians, roundTo } from './units';

/** The right triangle between two parallel lines, center to center, in inches. */
export interface Offset {
  offset: number;
  travel: number;
  run: number;
  angleDeg: number;
}

/** √(set² + roll²). Set 12 and roll 16 give 20. */
export const trueOffset = (set: number, roll: number) => Math.hypot(set, roll);

/** How far the offset leans from plumb. Set 12 and roll 16 give 53.1°. */
export const rollAngle = (set: number, roll: number) => degrees(Math.atan2(roll, set));

/**
 * travel = offset / sin θ and run = offset / tan θ, for 0° < θ ≤ 90°.
 * An offset of 20 at 45° travels 28.28 in a run of 20. A zero offset has no answer.
 */
export function offsetAtAngle(offset: number | null, angleDeg: number): Result<Offset> {
  if (!offset) return incomplete;
  const angle = radians(angleDeg);
  const run = angleDeg === 90 ? 0 : offset / Math.tan(angle);
  return ok({ offset, travel: offset / Math.sin(angle), run, angleDeg });
}

/** θ = atan(offset / run). An offset of 20 in a run of 30 is 33.7°, and a run of 0 is 90°. */
export function offsetInRun(offset: number | null, run: number | null): Result<Offset> {
  if (!offset || run === null) return incomplete;
  // Trimming floating-point dust lets an offset equal to its run pick the factory 45.
  const angleDeg = roundTo(degrees(Math.atan2(offset, run)), 10);
  if (angleDeg < 0.1) return invalid('Run is too long for this offset: the angle is under 0.1°');
  return ok({ offset, travel: Math.hypot(offset, run), run, angleDeg });
}

/**
 * How much further along each next line of a rack turns: spread · tan(θ/2).
 * Lines 8 apart at 45° step by 3.31.
 */
export const rackAdvance = (spread: number, angleDeg: number) =>
  spread * Math.tan(radians(angleDeg) / 2);
