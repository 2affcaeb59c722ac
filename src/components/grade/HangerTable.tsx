import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { spoken } from '../../services/calc';
import { HANGERS } from '../../services/calculators';
import { hangerLine, hangerMeasure } from '../../services/solvers';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { LongList } from '../content/LongList';
import { Text } from '../content/Text';

/** The drop at each hanger, or with a start height, the height at each. */
export function HangerTable() {
  const styles = useStyles();
  const { measured, count } = useAppStates((state) => {
    const { table } = HANGERS.worked(state);
    return { measured: table ? hangerMeasure(table) : '', count: table?.rows.length ?? 0 };
  });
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
        items={Array.from({ length: count }, (_, i) => i + 1)}
        keyOf={String}
        render={(place) => <Line place={place} measured={measured} />}
      />
    </>
  );
}

function Line({ place, measured }: { place: number; measured: string }) {
  const styles = useStyles();
  const { columnWidth } = useMetrics();
  const line = useAppStates((state) => {
    const { table } = HANGERS.worked(state);
    const row = table?.rows[place - 1];
    return (
      table &&
      row && {
        testID: `hanger-${row.hanger ?? 'end'}`,
        ...hangerLine(row, table.start, state.settings),
      }
    );
  });
  if (!line) return null;
  const { testID, name, along, value } = line;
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
