import type { Pipe } from '../catalog';

/** In all lists together. */
export const MAX_PIECES = 2000;
export const MAX_LISTS = 50;
export const MAX_DROPS = 100;
export const MAX_STICK_LENGTHS = 4;

/** What a piece keeps from the calculator, as it was then. A typed piece has no ends or equation. */
export interface PieceFacts {
  length: number;
  pipe: Pipe | null;
  ends: string;
  equation: string;
}

export interface Piece extends PieceFacts {
  number: number;
  name: string;
  quantity: number;
  /** How many of them have been cut. */
  cut: number;
  /** The spool and leg that it was listed from. */
  source?: string;
  /** What that leg gave, once the user has typed another length here. */
  spoolLength?: number;
}

/** What a pipe's pieces are cut from, in inches. */
export interface Stock {
  stick: number;
  otherSticks: number[];
  /** On hand. One stays here after it has been sawn, and its stick in the plan accounts for it. */
  drops: number[];
  kerf: number;
  /** Lost from each new stick before its first piece. */
  trim: number;
}

/** One copy of a piece, in its place on a stick. */
export interface PlacedCut {
  number: number;
  /** Counted from 1. Null once its piece has been changed or removed: the pipe is gone all the same. */
  copy: number | null;
  length: number;
  sawn: boolean;
}

export interface Stick extends Pick<Stock, 'kerf' | 'trim'> {
  number: number;
  length: number;
  drop: boolean;
  /** What was left of it is no longer to be had. */
  spent?: boolean;
  cuts: PlacedCut[];
}

export interface Plan {
  sticks: Stick[];
  /** The pieces that fitted nothing when it was made, or null once it needs making again. */
  unplaced: string | null;
  /** No plan pulls less new pipe, `given` the sticks already started or `outright`. */
  least: 'outright' | 'given' | null;
}

export interface CutList {
  name: string;
  nextNumber: number;
  pieces: Piece[];
  /** By `pipeKey`. A pipe has none until it is picked or sawn from. */
  stock: Record<string, Stock>;
  plans: Record<string, Plan>;
}

export const EMPTY_LIST: CutList = { name: '', nextNumber: 1, pieces: [], stock: {}, plans: {} };

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

export const countPieces = (pieces: Pick<Piece, 'quantity'>[]) =>
  sum(pieces.map(({ quantity }) => quantity));
export const countCut = (pieces: Piece[]) => sum(pieces.map(({ cut }) => cut));
export const countUncut = (pieces: Piece[]) => countPieces(pieces) - countCut(pieces);
