import type { Pipe } from '../catalog';

export const MAX_PIECES = 2000;

/**
 * One copy of a piece. A `ticked` one was cut after its pipe's plan was shown, and holds its place
 * in that plan so that nothing moves at the saw. A `cut` one is in no plan.
 */
export const COPY_STATES = ['uncut', 'ticked', 'cut'] as const;
export type CopyState = (typeof COPY_STATES)[number];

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
  /** One for each of its quantity. */
  copies: CopyState[];
}

/** What a pipe's pieces are cut from, in inches. */
export interface Stock {
  stick: number;
  kerf: number;
}

export interface CutList {
  nextNumber: number;
  pieces: Piece[];
  /** By `pipeKey`. */
  stock: Record<string, Stock>;
  /** The `pipeKey` of each pipe whose present plan the user has seen. */
  planned: string[];
}
