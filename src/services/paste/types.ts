import type { BareUnit } from '../calc';
import type { Pipe } from '../catalog';
import type { NewPiece, Stock } from '../cutlist';

export interface Unread {
  /** Counted from 1. */
  line: number;
  text: string;
  reason: string;
}

/** One way to take some pasted text. */
export interface Reading {
  pieces: NewPiece[];
  unread: Unread[];
  /** The answer that leads to it, where there are several. */
  choice?: string;
  /** What the app's own Copy carries besides. */
  name?: string;
  stock?: Record<string, Stock>;
}

/** With several readings, the user is asked which is meant. */
export interface Readings {
  question?: string;
  readings: Reading[];
}

export interface PasteSetting {
  bareUnit: BareUnit;
  /** For pieces that name none. */
  pipe: Pipe | null;
}
