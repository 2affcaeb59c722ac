import { degrees, radians } from './units';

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

/**
 * The angle of two equal elbows that make an offset back to back: offset = 2R (1 − cos θ) + gap · sin θ.
 * Two 5″ LR elbows (R = 7.5) offset 4 at 42.8°. Null where two whole 90s fall short.
 */
export function backToBackAngle(offset: number, radius: number, gap: number): number | null {
  const angle =
    Math.acos((2 * radius - offset) / Math.hypot(2 * radius, gap)) - Math.atan2(gap, 2 * radius);
  return offset <= 2 * radius + gap && degrees(angle) >= 0.1 ? Math.min(90, degrees(angle)) : null;
}
