import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import type { Cell, TableData } from '../../services/reference';
import { RADIUS, SPACE, textWidth, type Metrics } from '../../services/theme';
import { Text } from './Text';

const MAX_SCALE = 1.6;

const textOf = (cell: Cell = '') => (typeof cell === 'string' ? cell : cell.text);

interface FittedTable extends TableData {
  widths: number[];
}

/** Figures never wrap. A table too wide for the screen becomes several, each with the first column. */
export function splitToFit(
  { title, head, rows }: TableData,
  { textScale, columnWidth }: Metrics,
): FittedTable[] {
  const widths = head.map((heading, i) => {
    const words = heading.split(' ').map((word) => textWidth(word, 'tag'));
    const figures = rows.map((row) => textWidth(textOf(row[i]), 'label'));
    return Math.max(...words, ...figures) * Math.min(textScale, MAX_SCALE) + 2 * SPACE.xs;
  });
  const groups: number[][] = [];
  for (let i = 1; i < head.length; i++) {
    const wider = [...(groups.at(-1) ?? []), i];
    const fits =
      wider.reduce((sum, column) => sum + (widths[column] ?? 0), 2 * SPACE.xs) <= columnWidth;
    if (i > 1 && fits) groups.splice(-1, 1, wider);
    else groups.push([0, i]);
  }
  return groups.map((columns) => {
    const only = <T,>(cells: T[]) => cells.filter((_, i) => columns.includes(i));
    return { title, head: only(head), rows: rows.map(only), widths: only(widths) };
  });
}

export function TableHead({ head, widths }: FittedTable) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {head.map((heading, i) => (
        <Text
          key={heading}
          role="columnheader"
          variant="tag"
          maxScale={MAX_SCALE}
          style={[styles.cell, { width: widths[i] }]}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}

export function TableBody({ rows, widths }: FittedTable) {
  const styles = useStyles();
  return (
    <View role="rowgroup" style={styles.body}>
      {rows.map((row, r) => (
        <View key={r} role="row" style={styles.row}>
          {row.map((cell, i) => (
            <Text
              key={i}
              role={i === 0 ? 'rowheader' : 'cell'}
              variant="label"
              maxScale={MAX_SCALE}
              tone={typeof cell !== 'string' ? 'error' : i === 0 ? 'muted' : 'ink'}
              style={[styles.cell, { width: widths[i] }]}
            >
              {textOf(cell)}
              {typeof cell !== 'string' && (
                <Text variant="small" tone="error" maxScale={MAX_SCALE}>{`\n${cell.warning}`}</Text>
              )}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function Table(table: TableData) {
  return splitToFit(table, useMetrics()).map((part, i) => (
    <View key={i} role="table" aria-label={part.title}>
      <TableHead {...part} />
      <TableBody {...part} />
    </View>
  ));
}

/** A browser holds a heading in view by itself. On a phone that is the scroll view's job. */
const STICKY =
  Platform.OS === 'web' && ({ position: 'sticky', top: 0, zIndex: 1 } as unknown as ViewStyle);

const useStyles = themed((colors) =>
  StyleSheet.create({
    head: {
      ...STICKY,
      alignItems: 'flex-end',
      borderTopLeftRadius: RADIUS.control,
      borderTopRightRadius: RADIUS.control,
      backgroundColor: colors.key,
    },
    body: {
      borderBottomLeftRadius: RADIUS.control,
      borderBottomRightRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    row: {
      flexDirection: 'row',
      paddingHorizontal: SPACE.xs,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderColor: colors.key,
    },
    cell: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  }),
);
