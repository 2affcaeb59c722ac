import { StyleSheet, View } from 'react-native';

import { CardSizeContext, useCardSize } from '../../contexts/CardSizeContext';
import { useAppStates } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useAlert } from '../../hooks/useAnnounce';
import { answerOf, formatLength, type Result } from '../../services/calc';
import type { NewPiece } from '../../services/cutlist';
import type { AppState, Select } from '../../services/store';
import { RADIUS, SIZE, SPACE, textWidth } from '../../services/theme';
import { Text } from '../content/Text';
import { AddToListButton } from '../cutlist/AddToListButton';
import { PADDING } from './fitCard';
import { LengthCard } from './LengthCard';

interface Props {
  label?: string;
  cut: Select<Result<{ length: number }>>;
  pieces: Select<NewPiece[]>;
}

/** The length to cut, with Add to list beside it: yellow, or red when the fittings leave no pipe. */
export function CutCard({ label = 'Cut Length', cut: cutOf, pieces }: Props) {
  const size = useCardSize();
  const beside = size.width - SIZE.target - SPACE.xs;
  const length = (state: AppState) => answerOf(cutOf(state))?.length;
  const { reason, hint, hasCut, tooLong } = useAppStates((state) => {
    const cut = cutOf(state);
    const inches = length(state);
    const main = inches === undefined ? '' : formatLength(inches, state.settings);
    return {
      ...(cut.status === 'invalid' && cut),
      hasCut: main !== '',
      tooLong: textWidth(main, 'result') > beside - 2 * PADDING,
    };
  });
  if (reason) return <NoPipeLeft reason={reason} hint={hint} />;

  return (
    <View style={[styles.row, { width: size.width }]}>
      <AddToListButton ready={hasCut} pieces={pieces} />
      <CardSizeContext value={{ ...size, width: tooLong ? size.width : beside }}>
        <LengthCard name="cut" label={label} tone="onCut" inches={length} />
      </CardSizeContext>
    </View>
  );
}

function NoPipeLeft({ reason, hint }: { reason: string; hint?: string }) {
  const { danger } = useColors();
  const { width, height } = useCardSize();
  useAlert(hint ? `${reason}. ${hint}` : reason);
  return (
    <View
      accessible
      testID="result-cut"
      role="alert"
      style={[styles.red, { width, minHeight: height, backgroundColor: danger }]}
    >
      <Text testID="result-cut-main" variant="title" tone="onDanger">
        {reason}
      </Text>
      <Text variant="tag" tone="onDanger">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.xs },
  red: {
    justifyContent: 'center',
    paddingHorizontal: PADDING,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
