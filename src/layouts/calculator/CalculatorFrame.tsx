import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmButton } from '../../components/sheets/ConfirmButton';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import type { CalculatorName } from '../../services/store';
import { SPACE } from '../../services/theme';
import { TabHeader } from '../Header';
import { Screen } from '../Screen';
import { ControlsPane } from './ControlsPane';
import { ResultsPane } from './ResultsPane';
import { CARD_GAP } from './verticalBudget';

export interface FrameProps {
  tab: CalculatorName;
  title: string;
  /** The last card is the one that matters most, and stays in view when not all of them can. */
  favorLastCard?: boolean;
  /** The switch between a tab's modes. It keeps its place above the tab bar, and hides with it. */
  modes?: ReactNode;
}

export function CalculatorFrame({
  tab,
  title,
  favorLastCard,
  modes,
  header,
  scrolls,
}: FrameProps & { header: boolean; scrolls: boolean }) {
  const store = useAppStore();
  const { twoPanes, insets } = useMetrics();
  const hand = useAppState((state) => state.settings.hand);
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
        <ResultsPane favorLastCard={favorLastCard} scrolls={scrolls} />
        <ControlsPane modes={modes} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: CARD_GAP },
  offTheEdge: { paddingTop: CARD_GAP },
  panes: { flex: 1, flexDirection: 'row', gap: SPACE.xl },
  mirrored: { flexDirection: 'row-reverse' },
});
