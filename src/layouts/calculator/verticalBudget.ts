import { SIZE, type Metrics } from '../../services/theme';

export const CARD_GAP = 4;

/** Cards go by the window alone, so that neither a key nor the keypad resizes them. */
export function cardSize(cards: number, { resultsWidth, safeHeight, textScale }: Metrics) {
  const columns = cards > 1 && resultsWidth >= 700 * textScale ? 2 : 1;
  const hero = cards <= 2 && safeHeight >= 300 * (cards + 1) * textScale;
  return {
    width: Math.floor((resultsWidth - CARD_GAP * (columns - 1)) / columns),
    height: hero ? SIZE.heroCard : safeHeight >= 720 ? SIZE.card : SIZE.compactCard,
  };
}

/** Heights as they were laid out. */
interface Needs {
  results: number;
  rows: { fields: number; height: number }[];
  /** The row being typed into, or −1 when the keypad is down. */
  openRow: number;
}

/**
 * What shows above the keypad. The results and the open field always do. To make room, the diagram
 * goes first, then the header, then chips, then the other fields.
 */
export function budget({ results, rows, openRow }: Needs, metrics: Metrics) {
  const { safeHeight, keypadHeight, insets, gap, twoPanes } = metrics;
  const open = rows[openRow];
  const room = open
    ? safeHeight + insets.bottom - keypadHeight - (twoPanes ? 0 : results + CARD_GAP)
    : Infinity;
  let spare = room;
  const rank = (row: Needs['rows'][number]) => (row === open ? 0 : row.fields ? 1 : 2);
  const shown = [...rows]
    .reverse()
    .sort((a, b) => rank(a) - rank(b))
    .filter((row) => (spare -= row.height + gap) >= 0 || row === open);
  return {
    rowsShown: rows.map((row) => shown.includes(row)),
    header: spare >= SIZE.header,
    /** A sum has no room to send the field beside it to a line of its own. */
    oneLine: room < 2 * (SIZE.field + gap),
  };
}
