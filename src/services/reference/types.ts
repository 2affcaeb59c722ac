import type { Display } from '../calc';
import type { Draw } from '../drawing';

export type Cell = string | { text: string; warning: string };

export interface TableData {
  title: string;
  head: string[];
  rows: Cell[][];
}

/** One section of a page: its paragraphs, then its drawing or table. */
export interface Passage {
  heading: string;
  paragraphs?: string[];
  draw?: Draw;
  table?: Omit<TableData, 'title'>;
}

export interface Article {
  title: string;
  summary: string;
  passages(display: Display): Passage[];
}
