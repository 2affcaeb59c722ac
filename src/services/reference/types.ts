import type { Display } from '../calc';
import type { Draw } from '../drawing';

export type Cell = string | { text: string; warning: string };

export interface TableData {
  title: string;
  head: string[];
  rows: Cell[][];
}

export interface Fact {
  name: string;
  figure: string;
}

/** One section of a page: its facts and paragraphs, then its drawing or table. */
export interface Passage {
  heading: string;
  paragraphs?: string[];
  facts?: Fact[];
  draw?: Draw;
  drawHeight?: number;
  table?: Omit<TableData, 'title'>;
}

export interface Article {
  title: string;
  summary: string;
  passages(display: Display): Passage[];
}
