import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import { SPACE } from '../../services/theme';
import { CARD_GAP } from './verticalBudget';

/** A calculator's results and its controls, which stack or stand side by side. */
export function Panes({ children }: PropsWithChildren) {
  const { twoPanes } = useMetrics();
  const hand = useAppState((state) => state.settings.hand);
  return (
    <View style={twoPanes ? [styles.panes, hand === 'left' && styles.mirrored] : styles.stack}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: CARD_GAP, paddingTop: 2 },
  panes: { flex: 1, flexDirection: 'row', gap: SPACE.xl },
  mirrored: { flexDirection: 'row-reverse' },
});
