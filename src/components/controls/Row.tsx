import { StyleSheet, View, type ViewProps } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';

/** Controls side by side. With `wrap`, those that do not fit go on to another line. */
export function Row({ wrap, style, ...rest }: ViewProps & { wrap?: boolean }) {
  const { gap } = useMetrics();
  return <View style={[styles.row, wrap && styles.wrap, { gap }, style]} {...rest} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
