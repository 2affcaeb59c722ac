import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SPACE } from '../../services/theme';
import { Text } from '../content/Text';
import { CheckBox } from '../controls/CheckBox';
import { Touchable } from '../controls/Touchable';

interface Props {
  testID: string;
  title: string;
  amount: string;
  detail?: string;
  /** Why it should not be cut as it reads. */
  warning?: string;
  /** How many of several are ticked. */
  tally?: number;
  /** It has been cut, whatever its box is being used for. */
  done: boolean;
  ticked: boolean;
  onTick(ticked: boolean): void;
}

/** A length in large type that a tap ticks off. */
export function TickRow({
  testID,
  title,
  amount,
  done,
  ticked,
  onTick,
  detail,
  warning,
  tally,
}: Props) {
  const styles = useStyles();
  const { columnWidth } = useMetrics();
  return (
    <Touchable
      role="checkbox"
      testID={testID}
      label={[!ticked && tally, title, amount, warning, detail].filter(Boolean).join(', ')}
      selected={ticked}
      onPress={() => onTick(!ticked)}
      style={styles.row}
    >
      <CheckBox checked={ticked} tally={tally} />
      <View style={styles.words}>
        <Text variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
        <Text
          variant="figure"
          tone={done ? 'muted' : warning ? 'error' : 'ink'}
          fit={columnWidth - 124}
          style={[styles.amount, done && styles.struck]}
        >
          {amount}
        </Text>
        {warning ? (
          <Text variant="tag" tone="error" style={styles.detail}>
            {warning}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="small" tone="muted" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    words: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.sm,
    },
    title: { maxWidth: '100%' },
    amount: { marginLeft: 'auto', maxWidth: '100%' },
    detail: { width: '100%' },
    struck: { textDecorationLine: 'line-through' },
  }),
);
