import {
  formatLength,
  roundAsShown,
  writeEquation,
  type Cut,
  type Display,
  type Result,
} from '../calc';
import { barePipe, endName, type End, type Pipe } from '../catalog';
import type { NewPiece, PieceFacts } from '../cutlist';

/** A length between two ends. An end is null where its takeout was typed. */
export interface WorkedPiece {
  cut: Result<Cut>;
  pipe: Pipe | null;
  ends: (End | null)[];
}

/** A cut as the list keeps it. Its length is the one displayed, not the unrounded one. */
export function pieceFrom(
  cut: Cut,
  { pipe, ends }: Omit<WorkedPiece, 'cut'>,
  display: Display,
): PieceFacts {
  const [a, b] = cut.ends.map(({ takeout }, i) =>
    ends[i] ? endName(ends[i], display, pipe?.size) : `${formatLength(takeout, display)} takeout`,
  );
  return {
    length: roundAsShown(cut.length, display),
    pipe: barePipe(pipe),
    ends: a === b ? `${a}, both ends` : `A: ${a}; B: ${b}`,
    equation: writeEquation(cut, display),
  };
}

/** A worked piece for the cut list, in a list that is empty if it has no cut. */
export const listed = (
  worked: WorkedPiece,
  display: Display,
  name = '',
  quantity = 1,
): NewPiece[] =>
  worked.cut.status === 'ok'
    ? [{ ...pieceFrom(worked.cut.value, worked, display), name, quantity, cut: 0 }]
    : [];
