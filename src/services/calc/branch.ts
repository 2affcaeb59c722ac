import { radians } from './units';

export const MIN_BRANCH_ANGLE = 15;

/** A branch that sits on a header, their center lines meeting. */
export interface Saddle {
  headerOd: number;
  /** The branch's inside diameter, or its outside one, whichever is to touch the header. */
  branchDiameter: number;
  angleDeg: number;
}

/**
 * The cutback at an angle φ round the branch, in inches. It is zero in the crotch, where the branch is shortest,
 * and is measured from there toward the header. With R and r the two radii:
 * (R − √(R² − r² sin² φ)) / sin θ + r (1 − cos φ) / tan θ.
 * An 88 mm branch at 45° on a 114 mm header reaches 73.4 mm further at its side, and 88 at its heel.
 */
export function branchOrdinate({ headerOd, branchDiameter, angleDeg }: Saddle) {
  const [header, branch, lean] = [headerOd / 2, branchDiameter / 2, radians(90 - angleDeg)];
  return (angle: number) => {
    const fall = header - Math.sqrt(header ** 2 - (branch * Math.sin(angle)) ** 2);
    return fall / Math.cos(lean) + branch * (1 - Math.cos(angle)) * Math.tan(lean);
  };
}

/**
 * From where the center lines meet to the wrap line: (R + r cos θ) / sin θ.
 * A 3″ STD branch (3.068 inside) at 45° on a 4″ header (4.5) takes out 4.72.
 */
export const wrapTakeout = ({ headerOd, branchDiameter, angleDeg }: Saddle) =>
  (headerOd + branchDiameter * Math.cos(radians(angleDeg))) / 2 / Math.sin(radians(angleDeg));

/**
 * The edge of the header's hole at an angle φ round the branch: R · asin(r sin φ / R) around, and
 * √(R² − r² sin² φ) / tan θ + r cos φ / sin θ along from where the center lines meet.
 * A 202.7 mm bore on a 323.9 mm header reaches 109.5 mm around each way.
 */
export function holeEdge({ headerOd, branchDiameter, angleDeg }: Saddle) {
  const [header, branch, lean] = [headerOd / 2, branchDiameter / 2, radians(90 - angleDeg)];
  return (angle: number) => {
    const round = Math.asin((branch * Math.sin(angle)) / header);
    return {
      around: header * round,
      along:
        header * Math.cos(round) * Math.tan(lean) + (branch * Math.cos(angle)) / Math.cos(lean),
    };
  };
}
