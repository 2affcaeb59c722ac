import { MM_PER_INCH } from '../calc';
import { rectangle, type Point } from '../drawing';
import { marksOf, type Wrap } from '../solvers';
import { PAPERS, printDocument, type Paper } from './document';
import { markup } from './markup';
import { path, pt, text } from './svg';
import { outlineOf, TILE_MARGIN, tilesOf, type Tile } from './tiles';

const HATCH_PITCH = 0.25;

/** Left off the foot of each page, so that rounding cannot spill it onto a blank one. */
const PAGE_SLACK = 0.25;

const STYLE = markup`body > svg { display: block; max-width: 100%; break-inside: avoid } body > svg + svg { break-before: page }
path, circle { fill: none; stroke: #000; stroke-width: .5 } text { font-size: 9px }
.hatch { stroke: #777 } .kept { fill: #fff; fill-rule: evenodd; stroke: none } .cut { stroke-width: 1.4 } .wrap { stroke: #00565e; stroke-width: 1.2 }
.title { font-size: 13px; font-weight: bold } .mid { text-anchor: middle } .tiny { font-size: 6px }
.halo { font-weight: bold; paint-order: stroke; stroke: #fff; stroke-width: 4px }`;

/** The part of the template that shows in one tile, in the template's own coordinates. */
function drawTile(wrap: Wrap, stations: number, { x, y, width, height }: Tile) {
  const { curve, scrap, depth, sheet } = outlineOf(wrap);
  const hatch = Array.from(
    { length: Math.ceil((width + height) / HATCH_PITCH) },
    (_, i): Point[] => [
      [x + i * HATCH_PITCH, y],
      [x + i * HATCH_PITCH - height, y + height],
    ],
  );
  const marks = marksOf(wrap, stations);
  const numberEvery = 2 ** Math.max(0, Math.ceil(Math.log2((0.2 * stations) / sheet.width)));
  return [
    path('hatch', ...hatch),
    path('kept', rectangle([x - 1, y - 1], [x + width + 1, y + height + 1]), scrap),
    path(
      'station',
      ...marks.map(({ around, ordinate }): Point[] => [
        [around, -0.25],
        [around, ordinate],
      ]),
    ),
    ...(y < 0
      ? [
          path('wrap', [
            [x, 0],
            [x + width, 0],
          ]),
        ]
      : []),
    path('cut', curve),
    ...marks
      .filter(({ station }) => station % numberEvery === 0)
      .map(({ station, around, ordinate }) =>
        text('halo', [around + 0.03, (wrap.around ? ordinate : 0) - 0.1], station),
      ),
    text('mid', [x + width / 2, -0.5], 'KEEP. The line below is the wrap line.'),
    text('mid halo', wrap.around ? [0, depth / 2] : [x + width / 2, depth + 0.35], 'SCRAP'),
  ];
}

/** A tile's border, and at each corner a match mark that its neighbors share, name and all. */
function drawBorder({ row, column, width, height }: Tile) {
  const corners = [0, 1].flatMap((down) =>
    [0, 1].flatMap((along) => {
      const [x, y] = [along * width, down * height];
      return [
        markup`<circle cx="${pt(x)}" cy="${pt(y)}" r="9"/>`,
        path(
          'match',
          [
            [x - 0.2, y],
            [x + 0.2, y],
          ],
          [
            [x, y - 0.2],
            [x, y + 0.2],
          ],
        ),
        text(
          'mid halo',
          [x + (along ? -0.26 : 0.26), y + (down ? -0.14 : 0.22)],
          `${String.fromCharCode(65 + row + down)}${column + along + 1}`,
        ),
      ];
    }),
  );
  return [
    path('border', [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
      [0, 0],
    ]),
    ...corners,
  ];
}

/** Six inches above the line and 150 mm below it. */
function drawScaleBar() {
  const ticks = (count: number, pitch: number, rise: number, name: (i: number) => string) =>
    Array.from({ length: count + 1 }, (_, i) => [
      path('scale', [
        [i * pitch, 0],
        [i * pitch, rise],
      ]),
      text('mid tiny', [i * pitch, rise * 1.6 + 0.03], name(i)),
    ]).flat();
  return [
    path('scale', [
      [0, 0],
      [6, 0],
    ]),
    ...ticks(6, 1, -0.1, (i) => `${i} in`),
    ...ticks(6, 25 / MM_PER_INCH, 0.1, (i) => `${i * 25} mm`),
    text(
      '',
      [0, 0.36],
      'Check this scale bar with a tape before you cut. If it is off, print again at 100%, not “fit to page”.',
    ),
  ];
}

/** A full-size wrap template. */
export function templateDocument(wrap: Wrap, stations: number, paper: Paper) {
  const { width, height } = PAPERS[paper];
  const { tiles, turned } = tilesOf(wrap, paper);
  const notes = [
    ...wrap.facts,
    `Trim on the border, tape matching marks together and cut away the hatching. ${wrap.around ? 'Lay the line through 0 on the center line.' : 'Wrap it print side out.'}`,
  ];
  const onPage = turned
    ? `translate(${pt(width)} ${pt(TILE_MARGIN.left)}) rotate(90)`
    : `translate(${pt(TILE_MARGIN.left)} 0)`;
  const pages = tiles.map(
    (
      tile,
      i,
    ) => markup`<svg width="${width}in" viewBox="0 0 ${pt(width)} ${pt(height - PAGE_SLACK)}">
<g transform="${onPage}">
${text('title', [0, 0.6], `${wrap.title} · page ${i + 1} of ${tiles.length}`)}
${notes.map((note, line) => text('', [0, 0.8 + line * 0.15], note))}
<g transform="translate(0 ${pt(TILE_MARGIN.top)})">
<svg width="${pt(tile.width)}" height="${pt(tile.height)}" viewBox="${pt(tile.x)} ${pt(tile.y)} ${pt(tile.width)} ${pt(tile.height)}">${drawTile(wrap, stations, tile)}</svg>
${drawBorder(tile)}</g>
<g transform="translate(0 ${pt((turned ? width : height) - 0.85)})">${drawScaleBar()}</g></g></svg>`,
  );
  return printDocument(wrap.title, paper, 0, STYLE, pages);
}
