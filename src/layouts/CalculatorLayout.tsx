import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TabHeader } from './Header';
import { Screen } from './Screen';
import { budget, CARD_GAP } from './verticalBudget';
import { Diagram } from '../components/diagrams/Diagram';
import { FieldRow } from '../components/fields/FieldRow';
import { ConfirmButton } from '../components/sheets/ConfirmButton';
import { CardSizeContext } from '../contexts/CardSizeContext';
import { FieldOrderContext, useKeypadState } from '../contexts/KeypadContext';
import { useMetrics } from '../contexts/MetricsContext';
import { useAppState, useAppStore } from '../contexts/StoreContext';
import { useAnnounce } from '../hooks/useAnnounce';
import type { Draw } from '../services/drawing';
import type { CalculatorName, Field } from '../services/store';
import { SIZE, SPACE } from '../services/theme';

/** A row of controls. Given only `fields`, it is those fields side by side. */
export interface ControlRow {
  key: string;
  fields?: Field[];
  node?: ReactNode;
  lines?: number;
}

interface Props {
  tab: CalculatorName;
  title: string;
  cards: ReactNode;
  cardCount: number;
  /** The last card is the one that matters most, and stays in view when not all of them can. */
  favorLastCard?: boolean;
  notes?: ReactNode;
  noteLines?: number;
  /** The answer in a sentence, for a screen reader. */
  announcement: string | null;
  draw: Draw;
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
  announcement,
  draw,
  rows,
  modes,
}: Props) {
  const store = useAppStore();
  const metrics = useMetrics();
  const { twoPanes, controlsWidth, gap, keypadHeight, insets } = metrics;
  const hand = useAppState((state) => state.settings.hand);
  const needs = rows.map(({ fields = [], lines = 1 }) => ({
    fieldIds: fields.map(({ id }) => id),
    lines,
  }));
  const fieldIds = needs.flatMap((need) => need.fieldIds);
  const activeId = useKeypadState((state) => (state.host === 'screen' ? state.activeId : null));
  const typing = activeId !== null;
  const { rowsShown, header, cardWidth, cardHeight } = budget(
    { cards: cardCount, noteLines, rows: needs, activeId },
    metrics,
  );
  useAnnounce(announcement);

  const results = useRef<ComponentRef<typeof ScrollView>>(null);
  const showLastCard = () =>
    typing && favorLastCard && results.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    if (!typing) results.current?.scrollTo({ y: 0, animated: false });
  }, [typing]);

  return (
    <Screen inTabs>
      <TabHeader title={title} hidden={!header}>
        <ConfirmButton
          testID="reset"
          kind="quiet"
          label="Reset"
          question={`Reset ${title}?`}
          consequence="This clears the numbers on this screen. Your pipe and the other calculators stay as they are."
          action="Reset"
          onConfirm={() => store.reset(tab)}
        />
      </TabHeader>
      <View
        style={
          twoPanes
            ? [styles.panes, hand === 'left' && styles.mirrored]
            : [styles.stack, { gap: CARD_GAP }]
        }
      >
        <ScrollView
          ref={results}
          testID="results"
          keyboardShouldPersistTaps="handled"
          onLayout={showLastCard}
          onContentSizeChange={showLastCard}
          style={[
            styles.results,
            twoPanes && typing && { marginBottom: insets.bottom - keypadHeight },
          ]}
          contentContainerStyle={[
            styles.resultsContent,
            !header && insets.top === 0 && styles.offTheEdge,
          ]}
        >
          <CardSizeContext value={{ width: cardWidth, height: cardHeight }}>
            <View style={styles.answers}>
              <View style={styles.cards}>{cards}</View>
              {notes}
            </View>
          </CardSizeContext>
          <View style={[styles.diagram, !typing && styles.keptInView]}>
            <Diagram draw={draw} />
          </View>
        </ScrollView>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.controls, twoPanes && styles.controlsPane, { width: controlsWidth }]}
          contentContainerStyle={{ gap }}
        >
          <FieldOrderContext value={fieldIds.join(' ')}>
            {rows.map(({ key, fields = [], node }, i) => (
              <View key={key} style={rowsShown[i] ? { gap } : styles.hidden}>
                {node ?? <FieldRow fields={fields} />}
              </View>
            ))}
          </FieldOrderContext>
          {modes ? <View style={typing && styles.hidden}>{modes}</View> : null}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: SPACE.xl },
  mirrored: { flexDirection: 'row-reverse' },
  results: { flex: 1, flexBasis: 0, minHeight: 2 * SIZE.compactCard },
  resultsContent: { flexGrow: 1 },
  offTheEdge: { paddingTop: CARD_GAP },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  answers: { gap: CARD_GAP },
  diagram: { flexGrow: 1 },
  keptInView: { minHeight: SIZE.diagram },
  controls: { flexGrow: 0, alignSelf: 'center' },
  controlsPane: { alignSelf: 'flex-end', flexShrink: 0, maxHeight: '100%' },
  hidden: { display: 'none' },
});
