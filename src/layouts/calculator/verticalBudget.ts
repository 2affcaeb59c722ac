import { SIZE, type Metrics } from '../../services/theme';

export const CARD_GAP = 4;

/** Spare height at which two rows of cards can be large and still leave a generous diagram. */
const AMPLE = 320;

/** A row of controls: how many fields it holds, and how many lines high it is. */
interface RowNeed {
  fields: number;
  lines: number;
}

interface Needs {
  cards: number;
  /** Lines of text under the cards, each as high as a button. */
  noteLines: number;
  rows: RowNeed[];
  hasModes: boolean;
  /** The row being typed into, or −1 when the keypad is down. */
  openRow: number;
  /** A sum is being typed, which sends the field beside it to a line of its own. */
  summing: boolean;
}

/**
 * Divides a calculator's height. The results and the field being edited always show. To make room
 * for the keypad, the diagram goes first, then the header, then chips, then the other fields.
 */
export function budget(needs: Needs, metrics: Metrics) {
  const { cards, noteLines, rows, hasModes, summing } = needs;
  const open = rows[needs.openRow];
  const { safeHeight, keypadHeight, insets, textScale, gap, twoPanes, resultsWidth } = metrics;
  const columns = cards > 1 && resultsWidth >= 700 * textScale ? 2 : 1;
  const cardRows = Math.ceil(cards / columns);
  const heightOf = ({ fields, lines }: RowNeed) =>
    lines * (gap + (fields ? SIZE.field * Math.min(textScale, 1.35) : SIZE.target));

  const bars = SIZE.tabBar + gap + (hasModes ? SIZE.target + gap : 0);
  const bottom = open ? keypadHeight - insets.bottom : bars;
  // Larger text also wraps, so the results grow faster than it does.
  const results =
    (cardRows * (SIZE.compactCard + CARD_GAP) + noteLines * SIZE.target) * textScale ** 1.5;
  let spare = safeHeight - bottom - (twoPanes ? 0 : results);
  const take = (height: number, needed: boolean) => {
    spare -= height;
    return needed || spare >= 0;
  };

  const besideSum = summing && open && open.fields > 1 ? [{ fields: 1, lines: 1 }] : [];
  const rank = (row: RowNeed) => (row === open ? 0 : row.fields ? 1 : 2);
  const lowestFirst = [...rows, ...besideSum].reverse().sort((a, b) => rank(a) - rank(b));
  const shown = new Set(lowestFirst.filter((row) => take(heightOf(row), !open || row === open)));
  const header = take(SIZE.header, !open);

  const roomFor = (height: number) =>
    spare - cardRows * (height - SIZE.compactCard) >= SIZE.diagram + 24;
  const hero = cardRows === 1 ? roomFor(SIZE.heroCard) : cardRows === 2 && spare >= AMPLE;
  return {
    rowsShown: rows.map((row) => shown.has(row)),
    oneLine: besideSum.some((row) => !shown.has(row)),
    header,
    /** The diagram will not fit under the cards, so the results will scroll to it. */
    scrolls: !open && spare < SIZE.diagram - 8,
    cardWidth: Math.floor((resultsWidth - CARD_GAP * (columns - 1)) / columns),
    cardHeight: hero ? 'hero' : roomFor(SIZE.card) ? 'regular' : 'compact',
  } as const;
}
