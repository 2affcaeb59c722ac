import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SCROLLING } from '../../components/content/scrolling';
import { Toast } from '../../components/content/Toast';
import { LiveDiagram } from '../../components/diagrams/LiveDiagram';
import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import type { Draw } from '../../services/drawing';
import type { Select } from '../../services/store';
import { SIZE } from '../../services/theme';
import { CARD_GAP } from './verticalBudget';

interface Props {
  cards: ReactNode;
  notes?: ReactNode;
  draw: Select<Draw>;
  favorLastCard?: boolean;
  scrolls: boolean;
}

/** Cards, notes and the diagram. Where they do not fit, they scroll. */
export function ResultsPane({ cards, notes, draw, favorLastCard, scrolls }: Props) {
  const styles = useStyles();
  const typing = useTyping();
  const { twoPanes, insets, keypadHeight } = useMetrics();
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  const heights = useRef({ view: Infinity, cards: 0 });
  const measured = (part: 'view' | 'cards', { nativeEvent }: LayoutChangeEvent) => {
    const hidden = () => Math.max(0, heights.current.cards - heights.current.view);
    const before = hidden();
    heights.current[part] = nativeEvent.layout.height;
    if (favorLastCard && hidden() !== before)
      view.current?.scrollTo({ y: hidden(), animated: false });
  };

  return (
    <View
      // Beside the controls, the results run on down past the keypad.
      style={[
        styles.pane,
        scrolls && styles.divided,
        twoPanes && typing && { marginBottom: insets.bottom - keypadHeight },
      ]}
    >
      <ScrollView
        {...SCROLLING}
        ref={view}
        testID="results"
        persistentScrollbar
        onLayout={(event) => measured('view', event)}
        contentContainerStyle={styles.content}
      >
        <View style={styles.cards} onLayout={(event) => measured('cards', event)}>
          {cards}
        </View>
        {notes}
        <View style={[styles.diagram, !typing && styles.keptInView, scrolls && styles.scrolledTo]}>
          <LiveDiagram draw={draw} />
        </View>
      </ScrollView>
      <Toast floating={!typing && !scrolls} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    divided: { borderBottomWidth: 1, borderColor: colors.outline },
    pane: { flex: 1, flexBasis: 0, minHeight: 2 * SIZE.compactCard },
    content: { flexGrow: 1, gap: CARD_GAP },
    cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
    diagram: { flexGrow: 1, marginTop: -CARD_GAP },
    keptInView: { minHeight: SIZE.diagram },
    scrolledTo: { minHeight: SIZE.diagram * 1.5 },
  }),
);
