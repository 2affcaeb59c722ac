import { radians } from './units';

/** Tape marks from one face of a 90° elbow, in the unit of its dimensions. */
export interface ElbowCut {
  radius: number;
  od: number;
  angleDeg: number;
  takeout: number;
  outerArc: number;
  centerArc: number;
  innerArc: number;
}

/** R · tan(θ/2), R being the 90's center-to-end. A 6″ LR 90 (R = 9) cut to 30° takes out 2.41. */
export const elbowTakeout = (radius: number, angleDeg: number) =>
  radius * Math.tan(radians(angleDeg) / 2);

/** Arcs of (R ± OD/2) · θ and R · θ. R 3 and OD 2 at 45° mark 3.14 outside and 1.57 in the throat. */
export function cutElbow(elbow: { radius: number; od: number; angleDeg: number }): ElbowCut {
  const { radius, od, angleDeg } = elbow;
  const angle = radians(angleDeg);
  return {
    ...elbow,
    takeout: elbowTakeout(radius, angleDeg),
    outerArc: (radius + od / 2) * angle,
    centerArc: radius * angle,
    innerArc: (radius - od / 2) * angle,
  };
}
