import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Scroller } from '../../components/content/Scroller';
import { Toast } from '../../components/content/Toast';
import { LiveDiagram } from '../../components/diagrams/LiveDiagram';
import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import type { Measure } from '../../hooks/useHeights';
import type { Draw } from '../../services/drawing';
import type { CalculatorName } from '../../services/records';
import type { Select } from '../../services/store';
import { SIZE } from '../../services/theme';
import { CARD_GAP } from './verticalBudget';

interface Props {
  tab: CalculatorName;
  cards: ReactNode;
  notes?: ReactNode;
  draw: Select<Draw>;
  favorLastCard?: boolean;
  overDiagram?: ReactNode;
  measure: Measure;
}

/** Cards, notes and the diagram. Where they do not fit, they scroll. */
export function ResultsPane({
  tab,
  cards,
  notes,
  draw,
  overDiagram,
  favorLastCard,
  measure,
}: Props) {
  const [roomy, setRoomy] = useState(false);
  const typing = useTyping();
  const { twoPanes, insets, keypadHeight } = useMetrics();
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  const heights = useRef({ view: Infinity, cards: 0 });
  const measured = (part: 'view' | 'cards', { nativeEvent }: LayoutChangeEvent) => {
    const hidden = () => Math.max(0, heights.current.cards - heights.current.view);
    const before = hidden();
    heights.current[part] = nativeEvent.layout.height;
    setRoomy(heights.current.view - heights.current.cards >= SIZE.diagram);
    if (favorLastCard && hidden() !== before)
      view.current?.scrollTo({ y: hidden(), animated: false });
  };

  return (
    <View
      // Beside the controls, the results run on down past the keypad.
      style={[styles.pane, twoPanes && typing && { marginBottom: insets.bottom - keypadHeight }]}
    >
      <Scroller
        ref={view}
        testID="results"
        onLayout={(event) => measured('view', event)}
        contentContainerStyle={styles.content}
      >
        <View
          style={styles.answers}
          onLayout={(event) => {
            measured('cards', event);
            measure('results', event);
          }}
        >
          <View style={styles.cards}>{cards}</View>
          {notes}
        </View>
        <LiveDiagram of={tab} draw={draw} kept={!typing}>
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
