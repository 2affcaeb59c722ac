import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FieldRow } from '../components/fields/FieldRow';
import { ConfirmButton } from '../components/sheets/ConfirmButton';
import { CardSizeContext } from '../contexts/CardSizeContext';
import { FieldOrderContext, useKeypadState } from '../contexts/KeypadContext';
import { useMetrics } from '../contexts/MetricsContext';
import { useAppState, useAppStore } from '../contexts/StoreContext';
import { useAnnounce } from '../hooks/useAnnounce';
import type { CalculatorName, Field } from '../services/store';
import { SPACE } from '../services/theme';
import { TabHeader } from './Header';
import { ResultsPane, type Results } from './ResultsPane';
import { Screen } from './Screen';
import { budget, CARD_GAP } from './verticalBudget';

/** A row of controls. Given only `fields`, it is those fields side by side. */
export interface ControlRow {
  key: string;
  fields?: Field[];
  node?: ReactNode;
  lines?: number;
}

interface Props extends Results {
  tab: CalculatorName;
  title: string;
  cardCount: number;
  noteLines?: number;
  /** The answer in a sentence, for a screen reader. */
  announcement: string | null;
  rows: ControlRow[];
  /** The switch between a tab's modes. It keeps its place above the tab bar, and hides with it. */
  modes?: ReactNode;
}

/** Results on top, the diagram in the height that is left, and controls under the thumb. */
export function CalculatorLayout({
  tab,
  title,
  cardCount,
  noteLines = 0,
  announcement,
  rows,
  modes,
  ...results
}: Props) {
  const store = useAppStore();
  const metrics = useMetrics();
  const { twoPanes, controlsWidth, gap, insets } = metrics;
  const hand = useAppState((state) => state.settings.hand);
  const needs = rows.map(({ fields = [], lines = 1 }) => ({
    fieldIds: fields.map(({ id }) => id),
    lines,
  }));
  const fieldIds = needs.flatMap((need) => need.fieldIds);
  const activeId = useKeypadState((state) => (state.host === 'screen' ? state.activeId : null));
  const typing = activeId !== null;
  const { rowsShown, header, scrolls, cardWidth, cardHeight } = budget(
    { cards: cardCount, noteLines, rows: needs, hasModes: Boolean(modes), activeId },
    metrics,
  );
  useAnnounce(announcement);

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
            : [styles.stack, !header && insets.top === 0 && styles.offTheEdge]
        }
      >
        <CardSizeContext value={{ width: cardWidth, height: cardHeight }}>
          <ResultsPane {...results} scrolls={scrolls} />
        </CardSizeContext>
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
  stack: { flex: 1, gap: CARD_GAP },
  offTheEdge: { paddingTop: CARD_GAP },
  panes: { flex: 1, flexDirection: 'row', gap: SPACE.xl },
  mirrored: { flexDirection: 'row-reverse' },
  controls: { flexGrow: 0, alignSelf: 'center' },
  controlsPane: { alignSelf: 'flex-end', flexShrink: 0, maxHeight: '100%' },
  hidden: { display: 'none' },
});
