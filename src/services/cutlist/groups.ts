import { FAMILIES, pipeKey, SIZES, type Pipe } from '../catalog';
import type { PlanRequest, StickPlan } from './planner/plan';
import type { CutList, Piece, Stock } from './types';

const FIRST_STOCK: Stock = { stick: 240, kerf: 1 / 8 };

/** The pieces of one family and size. No stick is shared between two groups. */
export interface PipeGroup {
  key: string;
  pipe: Pipe | null;
  pieces: Piece[];
  stock: Stock;
}

const rank = ({ pipe }: PipeGroup) =>
  pipe
    ? FAMILIES.indexOf(pipe.family) * SIZES.length + SIZES.indexOf(pipe.size)
    : Number.MAX_SAFE_INTEGER;

export function groupByPipe({ pieces, stock }: CutList): PipeGroup[] {
  const groups = new Map<string, PipeGroup>();
  for (const piece of pieces) {
    const key = pipeKey(piece.pipe);
    const group = groups.get(key) ?? {
      key,
      pipe: piece.pipe,
      pieces: [],
      stock: stock[key] ?? FIRST_STOCK,
    };
    group.pieces.push(piece);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => rank(a) - rank(b));
}

/** One copy of a piece, as it lies on a stick. */
export interface PlannedCut {
  piece: Piece;
  copy: number;
  ticked: boolean;
}

const cutsOf = ({ pieces }: PipeGroup): PlannedCut[] =>
  pieces.flatMap((piece) =>
    piece.copies.flatMap((state, copy) =>
      state === 'cut' ? [] : { piece, copy, ticked: state === 'ticked' },
    ),
  );

export const requestFor = (group: PipeGroup): PlanRequest => ({
  cuts: cutsOf(group).map(({ piece }) => piece.length),
  ...group.stock,
});

export interface PlannedStick {
  cuts: PlannedCut[];
  /** What remains after the last piece has been sawn off. */
  left: number;
}

export interface GroupPlan extends PipeGroup {
  sticks: PlannedStick[];
  lowerBound: number;
  tooLong: Piece[];
}

/** Puts a group's pieces to the plan that was made for its `requestFor`. */
export function layOut(group: PipeGroup, { sticks, lowerBound }: StickPlan): GroupPlan {
  const all = cutsOf(group);
  const placed = new Set(sticks.flat());
  const { stick, kerf } = group.stock;
  return {
    ...group,
    lowerBound,
    tooLong: [
      ...new Set(
        all.filter(({ ticked }, i) => !ticked && !placed.has(i)).map(({ piece }) => piece),
      ),
    ],
    sticks: sticks.map((indexes) => {
      const cuts = indexes.flatMap((i) => all[i] ?? []);
      return {
        cuts,
        left: Math.max(
          0,
          cuts.reduce((rest, { piece }) => rest - piece.length - kerf, stick),
        ),
      };
    }),
  };
}

/** Where each cut lies along its stick, as shares of the stick's length. */
export function spansOf({ cuts }: PlannedStick, { stick, kerf }: Stock) {
  let next = 0;
  return cuts.map((cut) => {
    const start = next;
    next += cut.piece.length + kerf;
    return { ...cut, start: start / stick, share: cut.piece.length / stick };
  });
}
