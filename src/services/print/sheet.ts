import { markup } from './markup';

/** What the sheets that go to the saw have in common. The margin is in inches. */
export const SHEET_MARGIN = 0.6;

export const SHEET_STYLE = markup`h1 { margin: 0; overflow-wrap: anywhere } h2 { margin: 14pt 0 4pt } h2, h3 { break-after: avoid } p { margin: 3pt 0 }
table { width: 100%; border-collapse: collapse } tr { break-inside: avoid } th { padding: 0; text-align: left }
td { padding: 4pt; border-top: .5pt solid #777; overflow-wrap: anywhere } small { display: block }
.amount { font-size: 15pt; font-weight: bold; text-align: right; white-space: nowrap } .done { text-decoration: line-through }
.tick { width: 14pt } .box { width: 12pt; height: 12pt; border: 1pt solid; line-height: 12pt; text-align: center }`;

export const tickBox = (ticked: boolean) =>
  markup`<td class="tick"><div class="box">${ticked ? '✓' : ''}</div></td>`;
