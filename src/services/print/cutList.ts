import { formatLength, type Display } from '../calc';
import { isolated } from '../catalog';
import {
  endsInUnits,
  equationInUnits,
  leftoverName,
  listSummary,
  pieceAmount,
  pieceProgress,
  pieceTitle,
  pipeTitle,
  planHeadline,
  pullByLength,
  spansOf,
  stickSource,
  stickTitle,
  stockName,
  tooLongName,
  unplacedOf,
  type Piece,
  type PipeGroup,
  type Stick,
} from '../cutlist';
import { PAPERS, printDocument, type Paper } from './document';
import { markup } from './markup';
import { SHEET_MARGIN, SHEET_STYLE, tickBox } from './sheet';

const STYLE = markup`${SHEET_STYLE}
.stick { margin-top: 9pt; break-inside: avoid } .stick span { white-space: nowrap }
.bar { position: relative; height: 18pt; border: .5pt dashed }
.bar span { position: absolute; box-sizing: border-box; height: 100%; border: 1.2pt solid; text-align: center; font-size: 9pt; line-height: 16pt }`;

/** The width of one figure of a bar's label, and of its two borders, in inches. */
const [FIGURE, BORDERS] = [5.2 / 72, 4 / 72];

const pieceRow = (
  piece: Piece,
  display: Display,
) => markup`<tr>${tickBox(piece.cut === piece.quantity)}
<td><b>${pieceTitle(piece)}</b> <i>${pieceProgress(piece)}</i><small>${endsInUnits(piece, display)}</small><small>${equationInUnits(piece, display)}</small></td>
<td class="amount ${piece.cut === piece.quantity ? 'done' : ''}">${pieceAmount(piece, display)}</td></tr>`;

function stickBlock(stick: Stick, pipe: string, paper: Paper, display: Display) {
  const percent = (share: number) => (share * 100).toFixed(2);
  const bar = spansOf(stick).map(({ number, copy, start, share, sawn }) => {
    const label = copy === null ? '' : `#${number}`;
    const fits =
      label.length * FIGURE + BORDERS <= share * (PAPERS[paper].width - 2 * SHEET_MARGIN);
    return markup`<span class="${sawn ? 'done' : ''}" style="left:${percent(start)}%;width:${percent(share)}%">${fits ? label : ''}</span>`;
  });
  const cuts = stick.cuts
    .filter(({ copy }) => copy !== null)
    .map(
      ({ number, length, sawn }) =>
        markup`<span class="${sawn ? 'done' : ''}">#${number}: ${formatLength(length, display)},</span> `,
    );
  return markup`<div class="stick"><p><b>${stickTitle(stick)}</b> · ${pipe} · ${stickSource(stick, display)}</p>
<p>${cuts}<span>${leftoverName(stick, display)}</span></p><div class="bar">${bar}</div></div>`;
}

export function cutListDocument(name: string, groups: PipeGroup[], paper: Paper, display: Display) {
  const sections = groups.map((group) => {
    const pipe = pipeTitle(group.pipe, display);
    // A table's head is printed again on each page that the table runs on to.
    return markup`<table><thead><tr><th colspan="3"><h2>${pipe}</h2></th></tr></thead>
${group.pieces.map((piece) => pieceRow(piece, display))}</table>
<h3>${[planHeadline(group), pullByLength(group, display), stockName(group, display)].filter(Boolean).join(' · ')}</h3>
${unplacedOf(group).map((piece) => markup`<p><b>${tooLongName(piece, display)}</b></p>`)}
${group.sticks.map((stick) => stickBlock(stick, pipe, paper, display))}`;
  });
  const title = name ? `Cut list: ${isolated(name)}` : 'Cut list';
  const heading = markup`<h1>${title}</h1><p>${listSummary(groups.flatMap(({ pieces }) => pieces))}</p>`;
  return printDocument(title, paper, SHEET_MARGIN, STYLE, [heading, ...sections]);
}
