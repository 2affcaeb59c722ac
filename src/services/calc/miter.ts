import { invalid, ok, type Result } from './result';
import { radians, toSixteenths } from './units';

export const WELD_COUNTS = [1, 2, 3, 4, 5, 6] as const;

/** A piece's length along its heel, its center line and its throat. */
export interface MiterPiece {
  long: number;
  center: number;
  short: number;
}

interface MiterBend {
  od: number;
  turnDeg: number;
  welds: number;
  /** The bend's center-line radius. One weld makes a sharp corner, and has no use for it. */
  radius: number;
}

export interface Miter extends MiterBend {
  cutAngleDeg: number;
  /** From the center line to the long or the short point. */
  cutback: number;
  /** With several welds: two end pieces, each square at the bend's tangent, and `welds` − 1 middle ones. */
  pieces: { end: MiterPiece; middle: MiterPiece } | null;
}

/**
 * Each cut is turn / (2 · welds) off square, and its cutback OD/2 · tan(cut). An end piece is
 * R · tan(cut) long on its center line, and a middle piece twice that.
 * A 6″ pipe (OD 6.625) turning 45° in one weld is cut at 22.5°, with a cutback of 1.37.
 */
export function miter(bend: MiterBend): Result<Miter> {
  const { od, turnDeg, welds, radius } = bend;
  const cutAngleDeg = turnDeg / (2 * welds);
  const slope = Math.tan(radians(cutAngleDeg));
  const cutback = (od / 2) * slope;
  if (welds === 1) return ok({ ...bend, cutAngleDeg, cutback, pieces: null });

  const piece = (cuts: number) => ({
    long: cuts * (radius * slope + cutback),
    center: cuts * radius * slope,
    short: cuts * (radius * slope - cutback),
  });
  if (radius <= od / 2) {
    return invalid(
      'Radius is too tight: the cuts would cross at the throat. It must be over half the pipe’s outside diameter',
    );
  }
  if (toSixteenths(piece(2).short) === 0) {
    return invalid(
      'Radius is too tight: no pipe is left between welds at the throat. Use a larger radius or fewer welds',
    );
  }
  return ok({ ...bend, cutAngleDeg, cutback, pieces: { end: piece(1), middle: piece(2) } });
}

/** How far past the throat, where the piece is shortest, it reaches at an angle φ round: cutback · (1 − cos φ). */
export const miterOrdinate =
  ({ cutback }: Pick<Miter, 'cutback'>) =>
  (angle: number) =>
    cutback * (1 - Math.cos(angle));
