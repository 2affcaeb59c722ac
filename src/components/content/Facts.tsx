import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import type { Fact } from '../../services/reference';
import { RADIUS, SPACE } from '../../services/theme';
import { Text } from './Text';

interface Props {
  title: string;
  facts: Fact[];
  /** The last one is what the others come to: a length to cut. */
  totaled?: boolean;
  testID?: string;
}

/** Named figures, one to a line. */
export function Facts({ title, facts, totaled, testID }: Props) {
  const styles = useStyles();
  return (
    <View role="table" aria-label={title} testID={testID} style={styles.panel}>
      {facts.map(({ name, figure }, i) => {
        const isTotal = totaled && i === facts.length - 1;
        return (
          <View
            key={i}
            role="row"
            style={[styles.row, i > 0 && styles.ruled, isTotal && styles.total]}
          >
            <Text role="rowheader" tone={isTotal ? 'onCut' : 'muted'} style={styles.words}>
              {name}
            </Text>
            <Text
              role="cell"
              variant={isTotal ? 'title' : 'heading'}
              tone={isTotal ? 'onCut' : 'ink'}
              maxScale={1.6}
              style={[styles.words, styles.figure]}
            >
              {figure}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panel: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: 6,
    },
    ruled: { borderTopWidth: 1, borderColor: colors.key },
    total: { backgroundColor: colors.cut },
    words: { maxWidth: '100%' },
    figure: { marginLeft: 'auto' },
  }),
);
