import { CardSizeContext } from '../../contexts/CardSizeContext';
import { useKeypadState } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAnnounce } from '../../hooks/useAnnounce';
import { CalculatorFrame, type FrameProps } from './CalculatorFrame';
import { PartsContext, type Parts } from './parts';
import { budget } from './verticalBudget';

export type { ControlRow } from './parts';

interface Props extends Parts, FrameProps {
  cardCount: number;
  noteLines?: number;
  /** The answer in a sentence, for a screen reader. */
  announcement: string | null;
}

/** Results on top, the diagram in the height that is left, and controls under the thumb. */
export function CalculatorLayout({
  cards,
  notes,
  draw,
  rows,
  cardCount,
  noteLines = 0,
  announcement,
  tab,
  title,
  favorLastCard,
  modes,
}: Props) {
  const activeId = useKeypadState((state) => (state.host === 'screen' ? state.activeId : null));
  const needs = rows.map(({ fields = [], lines = 1 }) => ({
    fieldIds: fields.map(({ id }) => id),
    lines,
  }));
  const { rowsShown, header, scrolls, cardWidth, cardHeight } = budget(
    { cards: cardCount, noteLines, rows: needs, hasModes: Boolean(modes), activeId },
    useMetrics(),
  );
  useAnnounce(announcement);

  return (
    <PartsContext value={{ cards, notes, draw, rows, rowsShown }}>
      <CardSizeContext value={{ width: cardWidth, height: cardHeight }}>
        <CalculatorFrame {...{ tab, title, favorLastCard, modes, header, scrolls }} />
      </CardSizeContext>
    </PartsContext>
  );
}
