import { leastTravel, type Allowance } from './cut';
import { offsetAtAngle, type Offset } from './offset';
import { andThen, ok, type Result } from './result';
import { radians } from './units';

/** What a line has to get around, in inches. Its height is from the line's center to its far side. */
export interface Obstacle {
  height: number;
  width: number;
  clearance: number;
  round: boolean;
}

export interface Jump extends Obstacle, Offset {
  od: number;
  /** Between the centers of the two top fittings. */
  top: number;
  /** From the obstacle's face, or a round one's center, back to the first fitting's center. */
  start: number;
}

/**
 * With k as the clearance plus half the OD, the offset is height + k. A top fitting's center lies
 * k · tan(θ/2) past a square corner, or (radius + k) · tan(θ/2) from a round center, and at least
 * its own takeout. 7/8 tube at 45° over 6 × 8 with 1 clear offsets 7.44 and starts 8.03 back.
 */
export function jumpOver(
  obstacle: Obstacle,
  od: number,
  angleDeg: number,
  elbow: Allowance,
): Result<Jump> {
  const { height, width, clearance, round } = obstacle;
  const k = clearance + od / 2;
  const flat = round ? 0 : width;
  const past = Math.max(
    (k + (round ? width / 2 : 0)) * Math.tan(radians(angleDeg) / 2),
    elbow.takeout,
  );
  const top = Math.max(flat + 2 * past, leastTravel(elbow, elbow));
  return andThen(offsetAtAngle(height + k, angleDeg), (slant) =>
    ok({ ...obstacle, ...slant, od, top, start: (top - flat) / 2 + slant.run }),
  );
}
