import { andThen, countOf, invalid, MAX_INCHES, ok, toSixteenths, type Result } from '../calc';
import { cleanName, pipeKey } from '../catalog';
import {
  MAX_PIECES,
  type CopyState,
  type CutList,
  type Piece,
  type PieceFacts,
  type Stock,
} from './types';

export const EMPTY_LIST: CutList = { nextNumber: 1, pieces: [], stock: {}, planned: [] };

export const isCut = (copy: CopyState) => copy !== 'uncut';

export const countCopies = (pieces: Piece[], counts: (copy: CopyState) => boolean = () => true) =>
  pieces.reduce((sum, { copies }) => sum + copies.filter(counts).length, 0);

export const countUncut = (pieces: Piece[]) => countCopies(pieces, (copy) => !isCut(copy));

/** Lets a pipe's plan start over from what is still uncut. */
export const replan = (list: CutList, key: string): CutList => ({
  ...list,
  planned: list.planned.filter((other) => other !== key),
  pieces: list.pieces.map((piece) =>
    pipeKey(piece.pipe) === key && piece.copies.includes('ticked')
      ? { ...piece, copies: piece.copies.map((copy) => (isCut(copy) ? 'cut' : copy)) }
      : piece,
  ),
});

/** Notes that every pipe's plan has been seen, so that ticks no longer change them. */
export function holdPlans(list: CutList): CutList {
  const planned = [...new Set(list.pieces.map(({ pipe }) => pipeKey(pipe)))];
  return planned.every((key) => list.planned.includes(key)) ? list : { ...list, planned };
}

/** Puts a piece in the list, in place of any with its number. */
function putPiece(list: CutList, piece: Piece): Result<CutList> {
  const before = list.pieces.find(({ number }) => number === piece.number);
  const others = list.pieces.filter((other) => other !== before);
  const room = MAX_PIECES - countCopies(others);
  if (piece.copies.length > room) {
    return invalid(
      `The cut list holds ${countOf(MAX_PIECES, 'piece')}, and ${room ? `has room for ${countOf(room, 'piece')} here` : 'is full'}`,
    );
  }
  const next = {
    ...list,
    nextNumber: Math.max(list.nextNumber, piece.number + 1),
    pieces: [...others, piece].sort((a, b) => a.number - b.number),
  };
  const [from, to] = [pipeKey((before ?? piece).pipe), pipeKey(piece.pipe)];
  const samePlan =
    from === to && before?.length === piece.length && before.copies.length === piece.copies.length;
  return ok(samePlan ? next : replan(replan(next, from), to));
}

export interface PieceDraft extends Omit<PieceFacts, 'length'> {
  /** Absent on a new piece. */
  number?: number;
  name: string;
  length: number | null;
  quantity: number;
}

export function savePiece(
  list: CutList,
  { quantity, length, ...draft }: PieceDraft,
): Result<CutList> {
  if (length === null || toSixteenths(length) === 0)
    return invalid('Enter a length greater than 0');
  if (length > MAX_INCHES) return invalid('A piece must be at most 12,000″ long');
  if (!Number.isInteger(quantity) || quantity < 1)
    return invalid('Quantity must be a whole number, 1 or more');

  const { number = list.nextNumber } = draft;
  const had = list.pieces.find((piece) => piece.number === number)?.copies ?? [];
  // A smaller quantity gives up uncut copies first.
  const kept = quantity < had.length ? had.filter(isCut) : had;
  const copies = Array.from(
    { length: Math.min(quantity, MAX_PIECES + 1) },
    (_, i) => kept[i] ?? 'uncut',
  );
  return andThen(cleanName(draft.name), (name) =>
    putPiece(list, { ...draft, number, name, length, copies }),
  );
}

export const deletePiece = (list: CutList, { number, pipe }: Piece) =>
  replan(
    { ...list, pieces: list.pieces.filter((piece) => piece.number !== number) },
    pipeKey(pipe),
  );

/** Undoes a deletion. If its number has since been given out again, the piece takes the next. */
export const restorePiece = (list: CutList, piece: Piece) =>
  putPiece(
    list,
    list.pieces.some(({ number }) => number === piece.number)
      ? { ...piece, number: list.nextNumber }
      : piece,
  );

/** Ticks off, or puts back, one copy of a piece or all of them. */
export function tickPiece(
  list: CutList,
  { number, pipe }: Piece,
  cut: boolean,
  only?: number,
): CutList {
  const state: CopyState = !cut ? 'uncut' : list.planned.includes(pipeKey(pipe)) ? 'ticked' : 'cut';
  const tick = (copy: CopyState, i: number) =>
    (only ?? i) === i && isCut(copy) !== cut ? state : copy;
  return {
    ...list,
    pieces: list.pieces.map((piece) =>
      piece.number === number ? { ...piece, copies: piece.copies.map(tick) } : piece,
    ),
  };
}

/** Removes what has been cut. Numbering starts over once nothing is left. */
export function clearCut(list: CutList): CutList {
  const pieces = list.pieces
    .map((piece) => ({ ...piece, copies: piece.copies.filter((copy) => !isCut(copy)) }))
    .filter(({ copies }) => copies.length > 0);
  return { ...list, pieces, nextNumber: pieces.length ? list.nextNumber : 1 };
}

export const setStock = (list: CutList, key: string, stock: Stock) =>
  replan({ ...list, stock: { ...list.stock, [key]: stock } }, key);
