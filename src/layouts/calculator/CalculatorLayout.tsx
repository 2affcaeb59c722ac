import type { ReactNode } from 'react';

import { Announcer } from '../../components/content/Announcer';
import { ResetButton } from '../../components/sheets/ResetButton';
import { CardSizeContext } from '../../contexts/CardSizeContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import { useHeights } from '../../hooks/useHeights';
import type { Draw } from '../../services/drawing';
import type { CalculatorName } from '../../services/records';
import type { Select } from '../../services/store';
import { TabHeader } from '../Header';
import { Screen } from '../Screen';
import { ControlsPane, type ControlRow } from './ControlsPane';
import { Panes } from './Panes';
import { ResultsPane } from './ResultsPane';
import { budget, cardSize } from './verticalBudget';

interface Props {
  tab: CalculatorName;
  title: string;
  cards: ReactNode;
  cardCount: number;
  /** The last card is the one that matters most, and stays in view with the notes when not all of them can. */
  favorLastCard?: boolean;
  notes?: ReactNode;
  draw: Select<Draw>;
  overDiagram?: ReactNode;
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
  overDiagram,
  draw,
  announcement,
  rows,
  modes,
}: Props) {
  const metrics = useMetrics();
  const [heights, measure] = useHeights();
  const openRow = useAppState(({ entry }) =>
    rows.findIndex(({ fields }) => fields?.some(({ id }) => id === entry?.field.id)),
  );
  const needs = rows.map(({ key, fields = [] }) => ({
    fields: fields.length,
    height: heights[key] ?? 0,
  }));
  const { rowsShown, oneLine, header } = budget(
    { results: heights.results ?? 0, rows: needs, openRow },
    metrics,
  );

  return (
    <Screen inTabs>
      <TabHeader title={title} hidden={!header}>
        <ResetButton tab={tab} title={title} />
      </TabHeader>
      <Panes>
        <CardSizeContext value={cardSize(cardCount, metrics)}>
          <ResultsPane
            tab={tab}
            cards={cards}
            notes={notes}
            draw={draw}
            overDiagram={overDiagram}
            favorLastCard={favorLastCard}
            measure={measure}
          />
        </CardSizeContext>
        <ControlsPane
          rows={rows}
          rowsShown={rowsShown}
          oneLine={oneLine}
          modes={modes}
          measure={measure}
        />
        <Announcer text={announcement} />
      </Panes>
    </Screen>
  );
}
