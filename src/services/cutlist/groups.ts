import { FAMILIES, pipeKey, SIZES, type Pipe } from '../catalog';
import { isStarted } from './sticks';
import type { CutList, Piece, Plan, Stock } from './types';

export const NO_PLAN: Plan = { sticks: [], unplaced: null, least: null };

/** The pieces of one pipe, and its plan. No stick is shared between two groups. */
export interface PipeGroup extends Plan {
  key: string;
  pipe: Pipe | null;
  pieces: Piece[];
  stock: Stock;
}

const rank = ({ pipe }: PipeGroup) =>
  pipe
    ? FAMILIES.indexOf(pipe.family) * SIZES.length + SIZES.indexOf(pipe.size)
    : Number.MAX_SAFE_INTEGER;

export function groupByPipe({ pieces, stock, plans }: CutList, first: Stock): PipeGroup[] {
  const groups = new Map<string, PipeGroup>();
  for (const piece of pieces) {
    const key = pipeKey(piece.pipe);
    const group = groups.get(key) ?? {
      ...(plans[key] ?? NO_PLAN),
      key,
      pipe: piece.pipe,
      pieces: [],
      stock: stock[key] ?? first,
    };
    group.pieces.push(piece);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => rank(a) - rank(b));
}

/** The pieces still to cut that are on no stick, each with just that quantity. */
export function unplacedOf({ pieces, sticks }: Pick<PipeGroup, 'pieces' | 'sticks'>): Piece[] {
  const placed = new Map<number, number>();
  for (const { number, sawn } of sticks.flatMap(({ cuts }) => cuts))
    if (!sawn) placed.set(number, (placed.get(number) ?? 0) + 1);
  return pieces.flatMap((piece) => {
    const quantity = piece.quantity - piece.cut - (placed.get(piece.number) ?? 0);
    return quantity > 0 ? { ...piece, quantity, cut: 0 } : [];
  });
}

export const noteUnplaced = (group: Pick<PipeGroup, 'pieces' | 'sticks'>) =>
  unplacedOf(group)
    .map(({ length, quantity }) => `${length}x${quantity}`)
    .join();

export const needsPlanning = (group: PipeGroup) =>
  group.unplaced !== noteUnplaced(group) ||
  // A pipe whose stock was never picked follows the units.
  group.sticks.some(
    (stick) =>
      !isStarted(stick) &&
      (stick.kerf !== group.stock.kerf ||
        !(stick.drop || [group.stock.stick, ...group.stock.otherSticks].includes(stick.length))),
  );
