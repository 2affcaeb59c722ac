import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCROLLING } from '../../components/content/scrolling';
import { AwayWhileTyping } from '../../components/keypad/AwayWhileTyping';
import { useMetrics } from '../../contexts/MetricsContext';

/** The controls, which stay put. Only at the largest text on the smallest phones do they scroll. */
export function ControlsPane({ modes, children }: PropsWithChildren<{ modes?: ReactNode }>) {
  const { twoPanes, controlsWidth, gap } = useMetrics();
  return (
    <ScrollView
      {...SCROLLING}
      style={[styles.below, twoPanes && styles.beside, { width: controlsWidth }]}
      contentContainerStyle={{ gap }}
    >
      {children}
      {modes ? <AwayWhileTyping>{modes}</AwayWhileTyping> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  below: { flexGrow: 0, alignSelf: 'center' },
  beside: { alignSelf: 'flex-end', flexShrink: 0, maxHeight: '100%' },
});
