import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { useDisplay } from '../../hooks/useDisplay';
import { spoken } from '../../services/calc';
import { hangerLine, hangerMeasure, type HangerTableData } from '../../services/solvers';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { LongList } from '../content/LongList';
import { Text } from '../content/Text';

/** The drop at each hanger, or with a start height, the height at each. */
export function HangerTable({ table }: { table: HangerTableData }) {
  const styles = useStyles();
  const display = useDisplay();
  const measured = hangerMeasure(table);
  return (
    <>
      <View aria-hidden style={styles.head}>
        <Text variant="tag" tone="muted" maxScale={1.4}>
          From the high end
        </Text>
        <Text variant="tag" tone="muted" maxScale={1.4}>
          {measured}
        </Text>
      </View>
      <LongList
        testID="hanger-table"
        items={table.rows}
        keyOf={({ hanger }) => String(hanger)}
        render={(item) => (
          <Line
            testID={`hanger-${item.hanger ?? 'end'}`}
            measured={measured}
            {...hangerLine(item, table.start, display)}
          />
        )}
      />
    </>
  );
}

function Line({
  testID,
  name,
  along,
  measured,
  value,
}: Record<'testID' | 'name' | 'along' | 'measured' | 'value', string>) {
  const styles = useStyles();
  const { columnWidth } = useMetrics();
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(`${name}, at ${along}, ${measured} ${value}`)}
      testID={testID}
      style={styles.line}
    >
      <View>
        <Text variant="label">{name}</Text>
        <Text variant="small" tone="muted">
          at {along}
        </Text>
      </View>
      <Text variant="figure" tone="offset" fit={columnWidth - 2 * SPACE.sm} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    head: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACE.sm },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      minHeight: SIZE.target,
      paddingHorizontal: SPACE.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    value: { marginLeft: 'auto' },
  }),
);
