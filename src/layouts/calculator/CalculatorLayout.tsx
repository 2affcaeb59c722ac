import type { ReactNode } from 'react';

import { Announcer } from '../../components/content/Announcer';
import { CardSizeContext } from '../../contexts/CardSizeContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates } from '../../contexts/StoreContext';
import type { Draw } from '../../services/drawing';
import type { CalculatorName } from '../../services/records';
import { isSumming, type Select } from '../../services/store';
import { CalculatorFrame } from './CalculatorFrame';
import { ControlsPane, type ControlRow } from './ControlsPane';
import { ResultsPane } from './ResultsPane';
import { budget } from './verticalBudget';

interface Props {
  tab: CalculatorName;
  title: string;
  cards: ReactNode;
  cardCount: number;
  /** The last card is the one that matters most, and stays in view when not all of them can. */
  favorLastCard?: boolean;
  notes?: ReactNode;
  noteLines?: number;
  draw: Select<Draw>;
  /** The answer in a sentence, for a screen reader. */
  announcement: Select<string | null>;
  rows: ControlRow[];
  /** The switch between a tab's modes. It keeps its place above the tab bar, and hides with it. */
  modes?: ReactNode;
}

/** Results on top, the diagram in the height that is left, and controls under the thumb. */
export function CalculatorLayout({
  tab,
  title,
  cards,
  cardCount,
  favorLastCard,
  notes,
  noteLines = 0,
  draw,
  announcement,
  rows,
  modes,
}: Props) {
  const { openRow, summing } = useAppStates((state) => ({
    openRow: rows.findIndex(({ fields }) => fields?.some(({ id }) => id === state.entry?.field.id)),
    summing: isSumming(state),
  }));
  const needs = rows.map(({ fields = [], lines = 1 }) => ({ fields: fields.length, lines }));
  const { rowsShown, oneLine, header, scrolls, cardWidth, cardHeight } = budget(
    { cards: cardCount, noteLines, rows: needs, hasModes: Boolean(modes), openRow, summing },
    useMetrics(),
  );

  return (
    <CalculatorFrame tab={tab} title={title} header={header}>
      <CardSizeContext value={{ width: cardWidth, height: cardHeight }}>
        <ResultsPane {...{ cards, notes, draw, favorLastCard, scrolls }} />
      </CardSizeContext>
      <ControlsPane {...{ rows, rowsShown, oneLine, modes }} />
      <Announcer text={announcement} />
    </CalculatorFrame>
  );
}
