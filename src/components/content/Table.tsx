import { ScrollView, StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import type { Cell, TableData } from '../../services/reference';
import { RADIUS, SPACE, textWidth } from '../../services/theme';
import { SCROLLING } from './scrolling';
import { Text } from './Text';

const textOf = (cell: Cell = '') => (typeof cell === 'string' ? cell : cell.text);

/** A table whose figures never wrap: one too wide for the screen scrolls sideways. */
export function Table({ title, head, rows }: TableData) {
  const styles = useStyles();
  const { textScale } = useMetrics();
  const columns = head.map((heading, i) => {
    const words = heading.split(' ').map((word) => textWidth(word, 'tag'));
    const figures = rows.map((row) => textWidth(textOf(row[i]), 'label'));
    return { width: Math.max(...words, ...figures) * textScale + 2 * SPACE.xs + 2 };
  });
  return (
    <ScrollView
      {...SCROLLING}
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.grow}
    >
      <View role="table" aria-label={title} style={styles.grow}>
        <View role="row" style={[styles.row, styles.head]}>
          {head.map((heading, i) => (
            <Text key={heading} role="columnheader" variant="tag" style={[styles.cell, columns[i]]}>
              {heading}
            </Text>
          ))}
        </View>
        {rows.map((row, r) => (
          <View key={r} role="row" style={styles.row}>
            {row.map((cell, i) => (
              <Text
                key={i}
                role={i === 0 ? 'rowheader' : 'cell'}
                variant="label"
                tone={typeof cell !== 'string' ? 'error' : i === 0 ? 'muted' : 'ink'}
                style={[styles.cell, columns[i]]}
              >
                {textOf(cell)}
                {typeof cell !== 'string' && (
                  <Text variant="small" tone="error">{`\n${cell.warning}`}</Text>
                )}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { flexGrow: 0, backgroundColor: colors.surface, borderRadius: RADIUS.card },
    grow: { flexGrow: 1 },
    head: { backgroundColor: colors.key, alignItems: 'flex-end' },
    row: { flexDirection: 'row', padding: SPACE.sm, borderTopWidth: 1, borderColor: colors.key },
    cell: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  }),
);
