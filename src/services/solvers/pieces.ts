import { formatLength, roundAsShown, writeEquation, type Cut, type Display } from '../calc';
import { barePipe, endName, type EndFitting, type Pipe } from '../catalog';
import type { PieceFacts } from '../cutlist';

/** Where a cut length came from: its pipe, and the fitting at each end, null for a typed takeout. */
export interface CutOrigin {
  pipe: Pipe | null;
  fittings: (EndFitting | null)[];
}

/** A cut as the list keeps it. Its length is the one displayed, not the unrounded one. */
export function pieceFrom(cut: Cut, { pipe, fittings }: CutOrigin, display: Display): PieceFacts {
  const [a, b] = cut.ends.map(({ takeout, gap }, i) => {
    const fitting = fittings[i];
    return fitting
      ? endName({ fitting, gap }, display, pipe?.size)
      : `${formatLength(takeout, display)} takeout`;
  });
  return {
    length: roundAsShown(cut.length, display),
    pipe: barePipe(pipe),
    ends: a === b ? `${a}, both ends` : `A: ${a}; B: ${b}`,
    equation: writeEquation(cut, display),
  };
}
