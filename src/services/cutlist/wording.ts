import {
  countOf,
  formatFine,
  formatLength,
  formatRun,
  MM_PER_INCH,
  roundAsShown,
  trimmed,
  withCommas,
  type Display,
} from '../calc';
import { pipeName, type Pipe } from '../catalog';
import { countCopies, countUncut, isCut } from './edits';
import { groupByPipe, type GroupPlan, type PlannedStick } from './groups';
import type { CutList, Piece, Stock } from './types';

export const pipeTitle = (pipe: Pipe | null, display: Display) =>
  pipe ? pipeName(pipe, display) : 'No pipe chosen';

export const pieceTitle = ({ number, name }: Piece) => `#${number}${name && ` ${name}`}`;

/** `25-5/16″ × 3`. */
export const pieceAmount = ({ length, copies }: Piece, display: Display) =>
  `${formatLength(length, display)}${copies.length > 1 ? ` × ${copies.length}` : ''}`;

/** `cut`, `2 of 3 cut`, or nothing. */
export function pieceProgress({ copies }: Piece): string {
  const done = copies.filter(isCut).length;
  return done === 0 ? '' : done === copies.length ? 'cut' : `${done} of ${copies.length} cut`;
}

export const listSummary = (pieces: Piece[]) =>
  `${countOf(countCopies(pieces), 'piece')}, ${withCommas(countUncut(pieces))} to cut`;

const stickName = (stick: number, display: Display) =>
  display.lengths === 'mm'
    ? `${trimmed((stick * MM_PER_INCH) / 1000, 3)} m`
    : formatRun(stick, display).replace("'-0″", "'");

export const stockName = ({ stick, kerf }: Stock, display: Display) =>
  `${stickName(stick, display)} sticks · ${formatFine(kerf, display)} kerf`;

export function planHeadline({ sticks, lowerBound, tooLong }: GroupPlan): string {
  if (sticks.length === 0) return 'No sticks to pull';
  return `Pull ${countOf(sticks.length, 'stick')}${tooLong.length > 0 ? ' for the pieces that fit' : ''}${sticks.length === lowerBound ? ', fewest possible' : ''}`;
}

export const leftoverName = ({ left }: PlannedStick, display: Display) =>
  `${roundAsShown(left, display) > 0 ? formatLength(left, display) : 'nothing'} left`;

export const tooLongName = (piece: Piece, display: Display) =>
  `${pieceTitle(piece)}, ${pieceAmount(piece, display)}, is longer than the stick`;

/** The list as plain text for a message. */
export function listAsText(list: CutList, display: Display): string {
  const groups = groupByPipe(list).map(({ pipe, pieces }) => {
    const lines = pieces.map((piece) => {
      const progress = pieceProgress(piece);
      return `${pieceTitle(piece)}: ${pieceAmount(piece, display)}${piece.ends && ` (${piece.ends})`}${progress && ` [${progress}]`}`;
    });
    return [pipeTitle(pipe, display), ...lines].join('\n');
  });
  return [`Cut list: ${listSummary(list.pieces)}`, ...groups].join('\n\n');
}
