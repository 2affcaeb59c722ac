import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Scroller } from '../../components/content/Scroller';
import { Toast } from '../../components/content/Toast';
import { LiveDiagram } from '../../components/diagrams/LiveDiagram';
import { useHeights, useMeasure } from '../../contexts/HeightsContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import type { Draw } from '../../services/drawing';
import type { CalculatorName } from '../../services/records';
import type { Select } from '../../services/store';
import { SIZE } from '../../services/theme';
import { CARD_GAP } from './verticalBudget';

/** A diagram that must be scrolled to may as well be large enough to read. */
const SCROLLED_DIAGRAM = 150;

interface Props {
  tab: CalculatorName;
  cards: ReactNode;
  notes?: ReactNode;
  draw: Select<Draw>;
  favorLastCard?: boolean;
  overDiagram?: ReactNode;
}

/** Cards, notes and the diagram. Where they do not fit, they scroll. */
export function ResultsPane({ tab, cards, notes, draw, overDiagram, favorLastCard }: Props) {
  const { twoPanes, insets, keypadHeight } = useMetrics();
  const pastKeypad = useAppState(({ entry }) => twoPanes && entry?.host === 'screen');
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  const { outOfView, roomy } = useHeights(
    ({ pane = Infinity, results = Infinity, answers = 0 }) => ({
      outOfView: favorLastCard ? Math.max(0, answers - results) : 0,
      roomy: pane - answers >= SIZE.diagram,
    }),
  );
  const scrolledTo = useRef(0);
  useEffect(() => {
    if (outOfView !== scrolledTo.current) view.current?.scrollTo({ y: outOfView, animated: false });
    scrolledTo.current = outOfView;
  }, [outOfView]);

  return (
    <View
      onLayout={useMeasure('pane')}
      style={[styles.pane, pastKeypad && { marginBottom: insets.bottom - keypadHeight }]}
    >
      <Scroller
        ref={view}
        testID="results"
        onLayout={useMeasure('results')}
        contentContainerStyle={styles.content}
      >
        <View style={styles.answers} onLayout={useMeasure('answers')}>
          <View style={styles.cards}>{cards}</View>
          {notes}
        </View>
        <LiveDiagram of={tab} draw={draw} least={roomy ? 0 : SCROLLED_DIAGRAM}>
          {overDiagram}
        </LiveDiagram>
      </Scroller>
      <Toast floating={roomy} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, flexBasis: 0, minHeight: 2 * SIZE.compactCard },
  content: { flexGrow: 1 },
  answers: { gap: CARD_GAP },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
