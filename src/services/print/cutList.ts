import { formatLength, type Display } from '../calc';
import {
  isCut,
  leftoverName,
  listSummary,
  pieceAmount,
  pieceProgress,
  pieceTitle,
  pipeTitle,
  planHeadline,
  spansOf,
  stockName,
  tooLongName,
  type GroupPlan,
  type Piece,
  type PlannedStick,
  type Stock,
} from '../cutlist';
import { printDocument, type Paper } from './document';
import { markup } from './markup';

const MARGIN = 0.6;

const STYLE = markup`h2 { margin: 20pt 0 4pt } h2, h3 { break-after: avoid } p { margin: 3pt 0 }
table { width: 100%; border-collapse: collapse } tr, .stick { break-inside: avoid }
td { padding: 4pt; border-top: .5pt solid #777; overflow-wrap: anywhere } small { display: block }
.amount { font-size: 15pt; font-weight: bold; text-align: right; white-space: nowrap } .done { text-decoration: line-through }
.box { width: 12pt; height: 12pt; border: 1pt solid } td:first-child { width: 14pt }
.stick { margin-top: 9pt } .bar { position: relative; height: 18pt; border: .5pt dashed }
.bar span { position: absolute; box-sizing: border-box; height: 100%; border: 1.2pt solid; overflow: hidden; text-align: center; font-size: 9pt; line-height: 16pt }`;

const pieceRow = (piece: Piece, display: Display) => markup`<tr><td><div class="box"></div></td>
<td><b>${pieceTitle(piece)}</b> <i>${pieceProgress(piece)}</i><small>${piece.ends}</small><small>${piece.equation}</small></td>
<td class="amount ${piece.copies.every(isCut) ? 'done' : ''}">${pieceAmount(piece, display)}</td></tr>`;

function stickBlock(stick: PlannedStick, number: number, stock: Stock, display: Display) {
  const percent = (share: number) => (share * 100).toFixed(2);
  const bar = spansOf(stick, stock).map(
    ({ piece, start, share }) =>
      markup`<span style="left:${percent(start)}%;width:${percent(share)}%">#${piece.number}</span>`,
  );
  const cuts = stick.cuts.map(
    ({ piece, ticked }) =>
      markup`<span class="${ticked ? 'done' : ''}">#${piece.number}: ${formatLength(piece.length, display)}</span>, `,
  );
  return markup`<div class="stick"><p><b>Stick ${number}</b> ${cuts}${leftoverName(stick, display)}</p><div class="bar">${bar}</div></div>`;
}

export function cutListDocument(plans: GroupPlan[], paper: Paper, display: Display) {
  const sections = plans.map(
    (plan) => markup`<h2>${pipeTitle(plan.pipe, display)}</h2>
<table>${plan.pieces.map((piece) => pieceRow(piece, display))}</table>
<h3>${planHeadline(plan)} · ${stockName(plan.stock, display)}</h3>
${plan.tooLong.map((piece) => markup`<p><b>${tooLongName(piece, display)}</b></p>`)}
${plan.sticks.map((stick, i) => stickBlock(stick, i + 1, plan.stock, display))}`,
  );
  const heading = markup`<h1>Cut list</h1><p>${listSummary(plans.flatMap(({ pieces }) => pieces))}</p>`;
  return printDocument('Cut list', paper, MARGIN, STYLE, [heading, ...sections]);
}
