import { StyleSheet, View } from 'react-native';

import { useCardSize } from '../../contexts/CardSizeContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { useCopy } from '../../hooks/useCopy';
import type { Shown } from '../../services/calc';
import { RADIUS, SIZE, textWidth, type Tone } from '../../services/theme';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Badge } from './Badge';
import { fitCard, GAP, PADDING } from './fitCard';

interface Props {
  name: string;
  label: string;
  letter?: string;
  /** The quantity's color. `onCut` makes it the yellow card of a length to cut. */
  tone: Tone;
  shown: Shown | null;
}

/** One answer. A tap copies its large form and a long press its decimal. */
export function ResultCard({ name, label, letter, tone, shown }: Props) {
  const styles = useCardStyles();
  const { width, height } = useCardSize();
  const { textScale } = useMetrics();
  const copy = useCopy();

  const yellow = tone === 'onCut';
  const smallTone = yellow ? tone : 'muted';
  const main = shown?.main ?? '—';
  const { variant, smallLine: arrangement } = fitCard(
    { label, badge: Boolean(letter), main, shown, hero: height === 'hero' },
    width,
    textScale,
  );
  const long = arrangement === 'below';
  const other = shown?.other ? `${arrangement === 'stacked' ? '\n' : ' · '}${shown.other}` : '';
  const small = shown && shown.decimal + other;

  const smallScale = long && small ? (width - 2 * PADDING) / textWidth(small, 'small') : undefined;
  const smallLine = shown && (
    <Text variant="small" tone={smallTone} maxScale={smallScale} style={long && styles.below}>
      <Text
        testID={`result-${name}-decimal`}
        variant="small"
        tone={smallTone}
        maxScale={smallScale}
      >
        {shown.decimal}
      </Text>
      {other}
    </Text>
  );

  return (
    <Touchable
      silent
      testID={`result-${name}`}
      summary={`${label}, ${shown ? main : 'no result yet'}`}
      label={[letter, label, ...(long ? [main, small] : [small, main])].filter(Boolean).join(' ')}
      hint="Copies it. A long press copies the decimal."
      onPress={() => shown && copy(shown.main)}
      onLongPress={() => shown && copy(shown.decimal)}
      style={[
        styles.card,
        styles[height],
        yellow && styles.yellow,
        long && styles.wrapped,
        { width },
      ]}
    >
      <View style={styles.caption}>
        {letter ? <Badge letter={letter} tone={tone} /> : null}
        <View style={styles.words}>
          <Text variant="label" tone={yellow ? tone : 'ink'}>
            {label}
          </Text>
          {!long && smallLine}
        </View>
      </View>
      <Text
        testID={`result-${name}-main`}
        variant={variant}
        tone={tone}
        fit={width - 2 * PADDING}
        style={styles.main}
      >
        {main}
      </Text>
      {long && smallLine}
    </Touchable>
  );
}

export const useCardStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: GAP,
      paddingHorizontal: PADDING,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    compact: { minHeight: SIZE.compactCard },
    regular: { minHeight: SIZE.card },
    hero: { minHeight: SIZE.heroCard },
    yellow: { backgroundColor: colors.cut },
    red: { backgroundColor: colors.danger },
    wrapped: { flexWrap: 'wrap', paddingVertical: 2 },
    caption: { flexDirection: 'row', alignItems: 'center', gap: GAP, maxWidth: '100%' },
    words: { flexShrink: 1 },
    main: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
    below: { width: '100%', textAlign: 'right', paddingBottom: 3 },
  }),
);
