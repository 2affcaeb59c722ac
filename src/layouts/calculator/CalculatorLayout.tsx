import type { ReactNode } from 'react';

import { Announcer } from '../../components/content/Announcer';
import { ResetButton } from '../../components/sheets/ResetButton';
import { CardSizeContext } from '../../contexts/CardSizeContext';
import { HeightsProvider } from '../../contexts/HeightsContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { TITLE } from '../../services/calculators';
import type { Draw } from '../../services/drawing';
import type { CalculatorName } from '../../services/records';
import type { Select } from '../../services/store';
import { Screen } from '../Screen';
import { BudgetedHeader, BudgetedRows, type ControlRow } from './Budgeted';
import { ControlsPane } from './ControlsPane';
import { Panes } from './Panes';
import { ResultsPane } from './ResultsPane';
import { cardSize } from './verticalBudget';

interface Props {
  tab: CalculatorName;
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
  return (
    <HeightsProvider>
      <Screen inTabs>
        <BudgetedHeader rows={rows} title={TITLE[tab]}>
          <ResetButton tab={tab} />
        </BudgetedHeader>
        <Panes>
          <CardSizeContext value={cardSize(cardCount, metrics)}>
            <ResultsPane
              tab={tab}
              cards={cards}
              notes={notes}
              draw={draw}
              overDiagram={overDiagram}
              favorLastCard={favorLastCard}
            />
          </CardSizeContext>
          <ControlsPane modes={modes}>
            <BudgetedRows rows={rows} />
          </ControlsPane>
          <Announcer text={announcement} />
        </Panes>
      </Screen>
    </HeightsProvider>
  );
}
