import { StyleSheet, View } from 'react-native';

import { useCardSize } from '../../contexts/CardSizeContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { useCopy } from '../../hooks/useCopy';
import type { Shown } from '../../services/calc';
import type { Select } from '../../services/store';
import { RADIUS, SIZE, SPACE, type Tone } from '../../services/theme';
import { APART } from '../content/apart';
import { LiveWords } from '../content/LiveText';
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
  const styles = useStyles();
  const { width, height } = useCardSize();
  const { textScale } = useMetrics();
  const store = useAppStore();
  const copy = useCopy();

  const view = cardView(shown, { label, letter, width, height, textScale });
  const { variant, labelVariant, mainScale, smallScale, ownLine, empty, minHeight } = useAppStates(
    (state) => view(state).form,
  );
  const yellow = tone === 'onCut' && !empty;
  const small = { variant: 'small', tone: yellow ? tone : 'muted', maxScale: smallScale } as const;
  const otherForms = !empty && (
    <Text {...small} style={ownLine && styles[ownLine === 'above' ? 'main' : 'below']}>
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
      style={[styles.card, yellow && styles.yellow, empty && styles.empty, { width, minHeight }]}
    >
      <View
        style={[styles.face, ownLine ? styles.wrapped : APART.filling, empty && styles.inOutline]}
      >
        {letter ? <Badge letter={letter} tone={tone} /> : null}
        <View
          style={{ flexShrink: 1, maxWidth: width - 2 * PADDING - (letter ? SIZE.badge + GAP : 0) }}
        >
          <Text variant={labelVariant} tone={yellow ? tone : empty ? 'muted' : 'ink'}>
            {label}
          </Text>
          {!ownLine && otherForms}
        </View>
        {ownLine === 'above' && otherForms}
        <Text
          testID={`result-${name}-main`}
          variant={variant}
          tone={empty ? 'muted' : tone}
          maxScale={mainScale}
          style={styles.main}
        >
          <LiveWords text={(state) => view(state).main} />
        </Text>
        {ownLine === 'below' && otherForms}
      </View>
    </LiveTouchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: { justifyContent: 'center', borderRadius: RADIUS.card, backgroundColor: colors.surface },
    yellow: { backgroundColor: colors.cut },
    empty: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.key },
    face: {
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: GAP,
      paddingHorizontal: PADDING,
    },
    inOutline: { paddingHorizontal: PADDING - 1 },
    wrapped: { flexWrap: 'wrap', paddingTop: SPACE.xs },
    main: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
    below: { width: '100%', textAlign: 'right', paddingBottom: 5 },
  }),
);
