import { boundsOf, encloses, rectangle, type Box, type Point } from '../drawing';
import { curveOf, type Wrap } from '../solvers';
import { PAPERS, type Paper } from './document';

/** Paper kept on the good side of the wrap line, and beyond the deepest cut, in inches. */
const KEEP_BAND = 0.9;
const BEYOND = 0.6;

/** Where a tile sits on its page, in inches. */
export const TILE_MARGIN = { left: 0.6, right: 0.75, top: 1.7, bottom: 1.3 };

/** One page's part of a template. x runs round the pipe from station 0, and y from the wrap line. */
export interface Tile extends Box {
  row: number;
  column: number;
}

/** A template's cut line, the outline of its scrap, and the paper that it takes. */
export function outlineOf(wrap: Wrap) {
  const curve: Point[] = curveOf(wrap, 256);
  const { x, width, height: depth } = boundsOf(curve);
  const side = wrap.around ? BEYOND : 0;
  const below = depth + BEYOND + 1;
  const scrap: Point[] = wrap.around
    ? curve
    : [[-1, 0], ...curve, [width + 1, 0], [width + 1, below], [-1, below]];
  return {
    curve,
    scrap,
    depth,
    sheet: {
      x: x - side,
      y: -KEEP_BAND,
      width: width + 2 * side,
      height: KEEP_BAND + depth + BEYOND,
    },
  };
}

function spans(from: number, length: number, most: number) {
  const count = Math.ceil(length / most);
  return Array.from({ length: count }, (_, i) => ({
    from: from + (i * length) / count,
    size: length / count,
  }));
}

/** The pages of a template, less any that is all scrap, on paper that is `turned` on its side unless upright takes fewer. */
export function tilesOf(wrap: Wrap, paper: Paper) {
  const { curve, scrap, sheet } = outlineOf(wrap);
  const { left, right, top, bottom } = TILE_MARGIN;
  const isAllScrap = ({ x, y, width, height }: Tile) => {
    const corners = rectangle([x, y], [x + width, y + height]);
    return (
      corners.every((corner) => encloses(scrap, corner)) &&
      !curve.some((point) => encloses(corners, point))
    );
  };
  const onPages = (pageWidth: number, pageHeight: number) =>
    spans(sheet.y, sheet.height, pageHeight - top - bottom)
      .flatMap((down, row) =>
        spans(sheet.x, sheet.width, pageWidth - left - right).map((along, column) => ({
          row,
          column,
          x: along.from,
          y: down.from,
          width: along.size,
          height: down.size,
        })),
      )
      .filter((tile) => !isAllScrap(tile));
  const { width, height } = PAPERS[paper];
  const [sideways, upright] = [onPages(height, width), onPages(width, height)];
  return upright.length < sideways.length
    ? { turned: false, tiles: upright }
    : { turned: true, tiles: sideways };
}
