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
  /** With one weld, from the corner to each piece's square end. */
  leg?: number | null;
  gap?: number;
}

export interface Miter extends MiterBend {
  gap: number;
  cutAngleDeg: number;
  /** From the center line to the long or the short point. */
  cutback: number;
  /** Two end pieces, each square at the bend's tangent or its leg's end, and `welds` − 1 middle ones. */
  pieces: { end: MiterPiece; middle?: MiterPiece } | null;
}

/**
 * Each cut is turn / (2 · welds) off square, and its cutback OD/2 · tan(cut). An end piece is
 * R · tan(cut) long on its center line, and a middle piece twice that, less half a gap at each cut.
 * A 6″ pipe (OD 6.625) turning 45° in one weld is cut at 22.5°, with a cutback of 1.37.
 */
export function miter(bend: MiterBend): Result<Miter> {
  const { od, turnDeg, welds, radius, leg, gap = 0 } = bend;
  const cutAngleDeg = turnDeg / (2 * welds);
  const slope = Math.tan(radians(cutAngleDeg));
  const cutback = (od / 2) * slope;
  const piece = (toWeld: number, cuts = 1) => {
    const center = toWeld - gap / 2 / Math.cos(radians(cutAngleDeg));
    return {
      long: cuts * (center + cutback),
      center: cuts * center,
      short: cuts * (center - cutback),
    };
  };
  const cut = { ...bend, gap, cutAngleDeg, cutback };
  if (welds === 1) {
    const end = typeof leg === 'number' ? piece(leg) : null;
    return end && toSixteenths(end.short) <= 0
      ? invalid('Too short: it must be longer than the cutback')
      : ok({ ...cut, pieces: end && { end } });
  }

  const pieces = { end: piece(radius * slope), middle: piece(radius * slope, 2) };
  if (radius <= od / 2) {
    return invalid(
      'Radius is too tight: the cuts would cross at the throat. It must be over half the pipe’s outside diameter',
    );
  }
  if (toSixteenths(pieces.middle.short) <= 0) {
    return invalid(
      'Radius is too tight: no pipe is left between welds at the throat. Use a larger radius or fewer welds',
    );
  }
  return ok({ ...cut, pieces });
}

/** How far past the throat, where the piece is shortest, it reaches at an angle φ round: cutback · (1 − cos φ). */
export const miterOrdinate =
  ({ cutback }: Pick<Miter, 'cutback'>) =>
  (angle: number) =>
    cutback * (1 - Math.cos(angle));
