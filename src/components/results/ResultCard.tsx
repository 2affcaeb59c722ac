import { StyleSheet, View } from 'react-native';

import { useCardSize } from '../../contexts/CardSizeContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { useCopy } from '../../hooks/useCopy';
import type { Shown } from '../../services/calc';
import type { Select } from '../../services/store';
import { RADIUS, SIZE, type Tone } from '../../services/theme';
import { LiveText, LiveWords } from '../content/LiveText';
import { Text } from '../content/Text';
import { LiveTouchable } from '../controls/LiveTouchable';
import { Badge } from './Badge';
import { cardView } from './cardView';
import { GAP, PADDING } from './fitCard';

interface Props {
  name: string;
  label: string;
  letter?: string;
  /** The quantity's color. `onCut` makes it the yellow card of a length to cut. */
  tone: Tone;
  shown: Select<Shown | null>;
}

/** One answer. A tap copies its large form and a long press its decimal. */
export function ResultCard({ name, label, letter, tone, shown }: Props) {
  const styles = useCardStyles();
  const { width, height } = useCardSize();
  const { textScale } = useMetrics();
  const store = useAppStore();
  const copy = useCopy();

  const view = cardView({ label, letter, shown, width, hero: height === 'hero', textScale });
  const { variant, long, stacked, smallScale, empty } = useAppStates((state) => view(state).form);
  const yellow = tone === 'onCut' && !empty;
  const small = { variant: 'small', tone: yellow ? tone : 'muted', maxScale: smallScale } as const;
  const smallLine = !empty && (
    <Text {...small} style={long && styles.below}>
      <Text {...small} testID={`result-${name}-decimal`}>
        <LiveWords text={(state) => view(state).decimal} />
      </Text>
      <LiveWords text={(state) => view(state).other} />
    </Text>
  );
  const copyForm = (form: 'main' | 'decimal') => {
    const answer = shown(store.shown());
    if (answer) void copy(answer[form]);
  };

  return (
    <LiveTouchable
      silent
      testID={`result-${name}`}
      name={(state) => view(state).name}
      hint="Copies it. A long press copies the decimal."
      onPress={() => copyForm('main')}
      onLongPress={() => copyForm('decimal')}
      style={[
        styles.card,
        styles[height],
        yellow && styles.yellow,
        empty && styles.empty,
        long && styles.wrapped,
        { width },
      ]}
    >
      <View style={styles.caption}>
        {letter ? <Badge letter={letter} tone={tone} /> : null}
        <View style={styles.words}>
          <Text variant={stacked ? 'tag' : 'label'} tone={yellow ? tone : empty ? 'muted' : 'ink'}>
            {label}
          </Text>
          {!long && smallLine}
        </View>
      </View>
      <LiveText
        testID={`result-${name}-main`}
        variant={empty ? 'body' : variant}
        tone={empty ? 'muted' : tone}
        fit={width - 2 * PADDING}
        style={styles.main}
        text={(state) => view(state).main}
      />
      {long && smallLine}
    </LiveTouchable>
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
    empty: {
      backgroundColor: 'transparent',
      borderWidth: 1,
      borderColor: colors.key,
      paddingHorizontal: PADDING - 1,
    },
    red: { backgroundColor: colors.danger },
    wrapped: { flexWrap: 'wrap', paddingVertical: 2 },
    caption: { flexDirection: 'row', alignItems: 'center', gap: GAP, maxWidth: '100%' },
    words: { flexShrink: 1, paddingVertical: 4 },
    main: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
    below: { width: '100%', textAlign: 'right', paddingBottom: 3 },
  }),
);
