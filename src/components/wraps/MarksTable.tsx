import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { useDisplay } from '../../hooks/useDisplay';
import { formatShort, spoken } from '../../services/calc';
import { drawUnwrapped } from '../../services/drawing';
import { listedMarks, markInWords, type Wrap } from '../../services/solvers';
import { Text } from '../content/Text';
import { Picture } from '../diagrams/Picture';

const ROW = 46;

/** Each station's distance round the pipe and its ordinate, level with that station on the curve. */
export function MarksTable({ wrap, stations }: { wrap: Wrap; stations: number }) {
  const styles = useStyles();
  const display = useDisplay();
  const { columnWidth } = useMetrics();
  const column = columnWidth * 0.34;
  const frame = { width: columnWidth * 0.22, height: ROW * (stations + 0.5) };
  const cell = { width: column, textAlign: 'right' } as const;

  return (
    <View style={styles.table}>
      <View style={styles.figures}>
        <View aria-hidden style={styles.head}>
          {['Around', 'Ordinate'].map((heading) => (
            <Text key={heading} variant="tag" tone="muted" fit={column} style={cell}>
              {heading}
            </Text>
          ))}
        </View>
        {listedMarks(wrap, stations).map((mark) => (
          <View
            key={mark.station}
            accessible
            role="group"
            aria-label={spoken(markInWords(mark, display))}
            testID={`station-${mark.station}`}
            style={styles.row}
          >
            <Text variant="label" tone="muted" maxScale={1.2} style={styles.station}>
              {mark.station}
            </Text>
            <Text variant="title" maxScale={1.6} fit={column - 8} style={cell}>
              {formatShort(mark.around, display)}
            </Text>
            <Text variant="title" tone="travel" maxScale={1.6} fit={column - 8} style={cell}>
              {formatShort(mark.ordinate, display)}
            </Text>
          </View>
        ))}
      </View>
      {!wrap.around && (
        <View style={frame}>
          <Picture
            testID="unwrapped"
            drawing={drawUnwrapped(wrap, stations)(frame)}
            frame={frame}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    table: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
    figures: { flex: 1, paddingBottom: ROW / 2 },
    station: { flex: 1 },
    head: { flexDirection: 'row', justifyContent: 'flex-end' },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      height: ROW,
      borderTopWidth: 1,
      borderColor: colors.key,
    },
  }),
);
