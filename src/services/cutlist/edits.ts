import { andThen, invalid, MAX_INCHES, ok, toSixteenths, type Result } from '../calc';
import { cleanName, pipeKey, type Pipe } from '../catalog';
import { settlePlans, withPlan } from './plans';
import { isStarted, startedDrops } from './sticks';
import type { CutList, Piece, Stock } from './types';

export interface PieceDraft extends Omit<Piece, 'number' | 'length' | 'cut'> {
  /** Absent on a new piece. */
  number?: number;
  length: number | null;
  cut?: number;
}

export type NewPiece = Omit<Piece, 'number'> & { number?: number };

export function checkPiece({ quantity, length, cut = 0, ...draft }: PieceDraft): Result<NewPiece> {
  if (length === null || toSixteenths(length) === 0)
    return invalid('Enter a length greater than 0');
  if (length > MAX_INCHES) return invalid('A piece must be at most 12,000″ long');
  if (!Number.isInteger(quantity) || quantity < 1)
    return invalid('Quantity must be a whole number, 1 or more');
  return andThen(cleanName(draft.name), (name) =>
    ok({ ...draft, name, length, quantity, cut: Math.min(cut, quantity) }),
  );
}

const withPieces = (list: CutList, pieces: Piece[]): CutList =>
  settlePlans({
    ...list,
    pieces: [...pieces].sort((a, b) => a.number - b.number),
    nextNumber: pieces.reduce((next, { number }) => Math.max(next, number + 1), list.nextNumber),
  });

/** Adds pieces. One that brings a number keeps it, unless the list has one of that number. */
export function addPieces(list: CutList, added: NewPiece[]): CutList {
  const taken = new Set(list.pieces.map(({ number }) => number));
  let next = added.reduce(
    (highest, { number = 0 }) => Math.max(highest, number + 1),
    list.nextNumber,
  );
  const numbered = added.map((piece) => {
    const number = piece.number && !taken.has(piece.number) ? piece.number : next++;
    taken.add(number);
    return { ...piece, number };
  });
  return withPieces(list, [...list.pieces, ...numbered]);
}

/** The same steel, named more closely: `after` only says what `before` left unsaid. */
export const isSameSteel = (before: Pipe | null, after: Pipe | null) =>
  pipeKey(
    after && {
      ...after,
      ...before,
      schedule: before?.schedule ?? after.schedule,
      material: before?.material ?? after.material,
    },
  ) === pipeKey(after) &&
  (after !== null || before === null);

/** What was cut to another length or from another pipe is not this piece, and nor is how that was worked out. */
function revised(before: Piece, after: NewPiece): Piece {
  const sameSize =
    before.pipe?.family === after.pipe?.family && before.pipe?.size === after.pipe?.size;
  const sameLength = before.length === after.length;
  const stale = (part: 'ends' | 'equation', holds: boolean) =>
    holds || after[part] !== before[part] ? after[part] : '';
  return {
    ...after,
    number: before.number,
    ends: stale('ends', sameSize || !before.pipe),
    equation: stale('equation', (sameSize || !before.pipe) && sameLength),
    cut:
      sameLength && isSameSteel(before.pipe, after.pipe) ? Math.min(before.cut, after.quantity) : 0,
  };
}

export const revisePieces = (list: CutList, change: (piece: Piece) => NewPiece | undefined) =>
  withPieces(
    list,
    list.pieces.map((piece) => {
      const after = change(piece);
      return after ? revised(piece, after) : piece;
    }),
  );

export const savePiece = (list: CutList, draft: PieceDraft): Result<CutList> =>
  andThen(checkPiece(draft), (piece) =>
    ok(
      list.pieces.some(({ number }) => number === piece.number)
        ? revisePieces(list, ({ number }) => (number === piece.number ? piece : undefined))
        : addPieces(list, [piece]),
    ),
  );

export const savePieces = (list: CutList, drafts: PieceDraft[]) =>
  drafts.reduce((saved, draft) => andThen(saved, (now) => savePiece(now, draft)), ok(list));

export const deletePieces = (list: CutList, numbers: ReadonlySet<number>) =>
  withPieces(
    list,
    list.pieces.filter(({ number }) => !numbers.has(number)),
  );

export function movePieces(list: CutList, numbers: ReadonlySet<number>, pipe: Pipe) {
  const from = list.pieces.find(({ number }) => numbers.has(number))?.pipe ?? null;
  const [was, key] = [pipeKey(from), pipeKey(pipe)];
  // A whole pipe that is only named more closely takes its stock and its started sticks along.
  const isRenamed =
    isSameSteel(from, pipe) &&
    !list.plans[key] &&
    list.pieces.every(
      (piece) =>
        pipeKey(piece.pipe) !== key && numbers.has(piece.number) === (pipeKey(piece.pipe) === was),
    );
  const renamed = <T>(byPipe: Record<string, T>) => {
    const { [was]: moved, ...rest } = byPipe;
    return isRenamed && moved ? { ...rest, [key]: moved } : byPipe;
  };
  return revisePieces(
    { ...list, stock: renamed(list.stock), plans: renamed(list.plans) },
    (piece) => (numbers.has(piece.number) ? { ...piece, pipe } : undefined),
  );
}

/** Changes one pipe's stock, given with its whole drops only. The list's other pipes keep what they had. */
export function setStock(list: CutList, key: string, stock: Stock, first: Stock): CutList {
  const others = Object.fromEntries(list.pieces.map(({ pipe }) => [pipeKey(pipe), first]));
  const drops = [...startedDrops(list.plans[key]?.sticks ?? []), ...stock.drops];
  return withPlan(
    { ...list, stock: { ...others, ...list.stock, [key]: { ...stock, drops } } },
    key,
    ({ sticks }) => ({
      // The wider kerf is the safe one for a stick that has seen both.
      sticks: sticks
        .filter(isStarted)
        .map((stick) => ({ ...stick, kerf: Math.max(stick.kerf, stock.kerf) })),
      unplaced: null,
      least: null,
    }),
  );
}
