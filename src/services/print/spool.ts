import type { Draw } from '../drawing';
import type { SpoolReport } from '../spool';
import { printDocument, type Paper } from './document';
import { markup } from './markup';
import { inBlack } from './picture';
import { SHEET_MARGIN, SHEET_STYLE, tickBox } from './sheet';

const STYLE = markup`${SHEET_STYLE}
svg { display: block; width: 100% } .number { width: 18pt; font-size: 13pt; font-weight: bold }
.materials { columns: 2; column-gap: 18pt } .materials section { break-inside: avoid } h3 { margin: 0; padding: 9pt 0 2pt }
.materials td { padding: 2pt 4pt } .figure { text-align: right; white-space: nowrap; font-weight: bold }`;

/** The sheet that a shop builds from. A long spool's iso gets most of a page. */
export function spoolDocument(
  { title, summary, warning, legs, sections }: SpoolReport,
  draw: Draw,
  paper: Paper,
) {
  const cuts = legs.map(
    (leg) => markup`<tr>${tickBox(false)}<td class="number">${leg.number}</td>
<td><b>${leg.title}</b>${leg.details.map((detail) => markup`<small>${detail}</small>`)}</td><td class="amount">${leg.cut}</td></tr>`,
  );
  const materials = sections.map(
    ({ heading, facts }) =>
      markup`<section><h3>${heading}</h3><table>${facts.map(({ name, figure }) => markup`<tr><td>${name}</td><td class="figure">${figure}</td></tr>`)}</table></section>`,
  );
  const frame = legs.length > 12 ? { width: 1000, height: 1150 } : { width: 720, height: 400 };
  return printDocument(title, paper, SHEET_MARGIN, STYLE, [
    markup`<h1>${title}</h1><p>${summary} <b>${warning}</b></p>${inBlack(draw, frame)}<p>Not to scale. Legs are measured from center to center, or to a face.</p>
<table><thead><tr><th colspan="4"><h2>Cuts for ${title}</h2></th></tr></thead>${cuts}</table>
<h2>Materials for ${title}</h2><div class="materials">${materials}</div>`,
  ]);
}
