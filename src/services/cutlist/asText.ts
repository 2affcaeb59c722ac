import { formatLength, type Display } from '../calc';
import { isolated } from '../catalog';
import { unplacedOf, type PipeGroup } from './groups';
import { endsInUnits } from './inUnits';
import { firstStock } from './sticks';
import type { Piece } from './types';
import {
  leftoverName,
  listSummary,
  pieceAmount,
  pieceProgress,
  pieceTitle,
  pipeTitle,
  planHeadline,
  stickSource,
  stickTitle,
  stockName,
  tooLongName,
} from './wording';

/** A spreadsheet may split pasted text at commas, and runs a cell that starts with one of these signs. */
export const withoutFormulas = (text: string) => text.replace(/[,;](?=[\s"]*[=+@-])/g, '$&\u2060');

function pieceLine(piece: Piece, display: Display) {
  const [ends, progress] = [endsInUnits(piece, display), pieceProgress(piece)];
  return `${pieceTitle(piece)}: ${pieceAmount(piece, display)}${ends && ` (${ends})`}${progress && ` [${progress}]`}`;
}

const planLines = (group: PipeGroup, display: Display) => [
  planHeadline(group),
  ...unplacedOf(group).map((piece) => `Too long: ${tooLongName(piece, display)}`),
  ...group.sticks.map((stick) => {
    const cuts = stick.cuts
      .filter(({ copy }) => copy !== null)
      .map(
        ({ number, length, sawn }) =>
          `#${number} ${formatLength(length, display)}${sawn ? ' [cut]' : ''}`,
      );
    return `${stickTitle(stick)} (${stickSource(stick, display)}): ${[...cuts, leftoverName(stick, display)].join(', ')}`;
  }),
];

/** A list as plain text for a message, which Paste a list reads back. */
export function listAsText(
  name: string,
  groups: PipeGroup[],
  display: Display,
  withPlan = false,
): string {
  const usual = stockName(
    { stock: firstStock({ ...display, lastStick: null }), sticks: [] },
    display,
  );
  const sections = groups.map((group) => {
    const stock = stockName(group, display, true);
    return [
      pipeTitle(group.pipe, display),
      ...(withPlan || stock !== usual ? [`From ${stock}`] : []),
      ...(withPlan ? planLines(group, display) : []),
      ...group.pieces.map((piece) => pieceLine(piece, display)),
    ].join('\n');
  });
  const heading = `Cut list${name && ` ${isolated(name)}`}: ${listSummary(groups.flatMap(({ pieces }) => pieces))}`;
  return withoutFormulas([heading, ...sections].join('\n\n'));
}
