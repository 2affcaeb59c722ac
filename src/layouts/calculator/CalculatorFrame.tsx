import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResetButton } from '../../components/sheets/ResetButton';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import type { CalculatorName } from '../../services/records';
import { SPACE } from '../../services/theme';
import { TabHeader } from '../Header';
import { Screen } from '../Screen';
import { CARD_GAP } from './verticalBudget';

interface Props {
  tab: CalculatorName;
  title: string;
  header: boolean;
}

/** A calculator's header, over its results and controls, which stack or stand side by side. */
export function CalculatorFrame({ tab, title, header, children }: PropsWithChildren<Props>) {
  const { twoPanes, insets } = useMetrics();
  const hand = useAppState((state) => state.settings.hand);
  return (
    <Screen inTabs>
      <TabHeader title={title} hidden={!header}>
        <ResetButton tab={tab} title={title} />
      </TabHeader>
      <View
        style={
          twoPanes
            ? [styles.panes, hand === 'left' && styles.mirrored]
            : [styles.stack, !header && insets.top === 0 && styles.offTheEdge]
        }
      >
        {children}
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
