import { depthOf, girthOf, type Wrap } from '../solvers';
import { PAPERS, type Paper } from './document';

/** Paper kept on the good side of the wrap line, and hatched beyond the deepest cut, in inches. */
export const KEEP_BAND = 0.9;
const SCRAP_BAND = 0.6;

/** Where a tile sits on its page, with the page turned on its side, in inches. */
export const TILE_MARGIN = { left: 0.6, right: 0.75, top: 1.45, bottom: 1.3 };

/** One page's part of a template. x runs round the pipe from station 0, and y from the wrap line. */
export interface Tile {
  row: number;
  column: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

function spans(length: number, most: number) {
  const count = Math.ceil(length / most);
  return Array.from({ length: count }, (_, i) => ({
    from: (i * length) / count,
    size: length / count,
  }));
}

export function tilesOf(wrap: Wrap, paper: Paper): Tile[] {
  const { left, right, top, bottom } = TILE_MARGIN;
  const columns = spans(girthOf(wrap), PAPERS[paper].height - left - right);
  const rows = spans(KEEP_BAND + depthOf(wrap) + SCRAP_BAND, PAPERS[paper].width - top - bottom);
  return rows.flatMap((down, row) =>
    columns.map((along, column) => ({
      row,
      column,
      x: along.from,
      y: down.from - KEEP_BAND,
      width: along.size,
      height: down.size,
    })),
  );
}
