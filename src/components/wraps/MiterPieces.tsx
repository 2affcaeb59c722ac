import { StyleSheet, View } from 'react-native';

import { useTyping } from '../../contexts/KeypadContext';
import { useAppState } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { useDisplay } from '../../hooks/useDisplay';
import { countOf, formatLength, spoken } from '../../services/calc';
import { MITER } from '../../services/calculators';
import { miterKinds } from '../../services/solvers';
import { RADIUS, SPACE } from '../../services/theme';
import { Text } from '../content/Text';
import { PADDING } from '../results/fitCard';

/** The lengths to cut for a miter, close-set to leave room for the diagram. They hold their place from key to key. */
export function MiterPieces({ welds }: { welds: number }) {
  const styles = useStyles();
  const pieces = useAppState((state) => MITER.worked(state).job?.pieces);
  const typing = useTyping();
  const display = useDisplay();
  if (!pieces && !typing) return null;

  const length = (inches?: number) => (inches === undefined ? '—' : formatLength(inches, display));
  const rows = miterKinds(welds).map(({ kind, quantity }) => {
    const piece = pieces?.[kind];
    const title = `${countOf(quantity, kind)}, long point`;
    const others = `${length(piece?.center)} center, ${length(piece?.short)} short`;
    return (
      <View
        accessible
        key={kind}
        testID={`miter-${kind}`}
        role="group"
        aria-label={spoken(`${title} ${length(piece?.long)}, ${others}`)}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="tag">{title}</Text>
          <Text variant="small" tone="muted">
            {others}
          </Text>
        </View>
        <Text
          variant="figure"
          tone={piece ? 'onCut' : 'muted'}
          maxScale={1.4}
          style={[styles.cut, piece && styles.yellow]}
        >
          {length(piece?.long)}
        </Text>
      </View>
    );
  });
  return <View style={styles.rows}>{rows}</View>;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    rows: { gap: 2 },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    words: { flexGrow: 1, flexBasis: 130, paddingLeft: PADDING, paddingVertical: 1 },
    cut: { marginLeft: 'auto', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.control },
    yellow: { backgroundColor: colors.cut },
  }),
);
