import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLLING } from '../../components/content/scrolling';
import { FieldRow } from '../../components/fields/FieldRow';
import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import type { Measure } from '../../hooks/useHeights';
import type { Field } from '../../services/store';

/** A row of controls. Given only `fields`, it is those fields side by side. */
export interface ControlRow {
  key: string;
  fields?: Field[];
  node?: ReactNode;
}

interface Props {
  rows: ControlRow[];
  rowsShown?: boolean[];
  oneLine?: boolean;
  modes?: ReactNode;
  measure?: Measure;
}

/** The controls, which stay put. Only at the largest text on the smallest phones do they scroll. */
export function ControlsPane({ rows, rowsShown, oneLine, modes, measure }: Props) {
  const typing = useTyping();
  const { twoPanes, controlsWidth, gap } = useMetrics();
  return (
    <ScrollView
      {...SCROLLING}
      style={[styles.below, twoPanes && styles.beside, { width: controlsWidth }]}
      contentContainerStyle={{ gap }}
    >
      {rows.map(({ key, fields = [], node }, i) => (
        <View
          key={key}
          onLayout={measure && ((event) => measure(key, event))}
          style={rowsShown?.[i] === false ? styles.hidden : { gap }}
        >
          {node ?? <FieldRow fields={fields} oneLine={oneLine} />}
        </View>
      ))}
      {modes ? <View style={typing && styles.hidden}>{modes}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  below: { flexGrow: 0, alignSelf: 'center' },
  beside: { alignSelf: 'flex-end', flexShrink: 0, maxHeight: '100%' },
  hidden: { display: 'none' },
});
