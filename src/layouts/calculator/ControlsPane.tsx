import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FieldRow } from '../../components/fields/FieldRow';
import { FieldOrderContext, useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useParts } from './parts';

/** The controls, which stay put. Only at the largest text on the smallest phones do they scroll. */
export function ControlsPane({ modes }: { modes?: ReactNode }) {
  const typing = useTyping();
  const { twoPanes, controlsWidth, gap } = useMetrics();
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.below, twoPanes && styles.beside, { width: controlsWidth }]}
      contentContainerStyle={{ gap }}
    >
      <Rows />
      {modes ? <View style={typing && styles.hidden}>{modes}</View> : null}
    </ScrollView>
  );
}

function Rows() {
  const { gap } = useMetrics();
  const { rows, rowsShown } = useParts();
  return (
    <FieldOrderContext
      value={rows.flatMap(({ fields = [] }) => fields.map(({ id }) => id)).join(' ')}
    >
      {rows.map(({ key, fields = [], node }, i) => (
        <View key={key} style={rowsShown[i] ? { gap } : styles.hidden}>
          {node ?? <FieldRow fields={fields} />}
        </View>
      ))}
    </FieldOrderContext>
  );
}

const styles = StyleSheet.create({
  below: { flexGrow: 0, alignSelf: 'center' },
  beside: { alignSelf: 'flex-end', flexShrink: 0, maxHeight: '100%' },
  hidden: { display: 'none' },
});
