import { StyleSheet, View } from 'react-native';

import { CardSizeContext, useCardSize } from '../../contexts/CardSizeContext';
import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAlert } from '../../hooks/useAnnounce';
import { useCutList } from '../../hooks/useCutList';
import { answerOf, formatLength, reasonOf } from '../../services/calc';
import { pieceFrom, type WorkedPiece } from '../../services/solvers';
import type { AppState, Select } from '../../services/store';
import { SIZE, SPACE, textWidth } from '../../services/theme';
import { Text } from '../content/Text';
import { AddToListButton } from '../cutlist/AddToListButton';
import { PADDING } from './fitCard';
import { LengthCard } from './LengthCard';
import { useCardStyles } from './ResultCard';

/** The length to cut, with Add to list beside it: yellow, or red when the fittings leave no pipe. */
export function CutCard({ worked }: { worked: Select<WorkedPiece> }) {
  const size = useCardSize();
  const store = useAppStore();
  const { add } = useCutList();
  const showToast = useShowToast();
  const beside = size.width - SIZE.target - SPACE.xs;
  const length = (state: AppState) => answerOf(worked(state).cut)?.length;
  const { reason, hint, hasCut, tooLong } = useAppStates((state) => {
    const { cut } = worked(state);
    const inches = length(state);
    const main = inches === undefined ? '' : formatLength(inches, state.settings);
    return {
      ...(cut.status === 'invalid' && cut),
      hasCut: main !== '',
      tooLong: textWidth(main, 'result') > beside - 2 * PADDING,
    };
  });
  if (reason) return <NoPipeLeft reason={reason} hint={hint} />;

  const addToList = () => {
    const state = store.shown();
    const cut = answerOf(worked(state).cut);
    const piece = cut && pieceFrom(cut, worked(state), state.settings);
    const refusal = piece && reasonOf(add({ ...piece, name: '', quantity: 1 }));
    if (refusal) showToast({ text: refusal });
  };
  return (
    <View style={[styles.row, { width: size.width }]}>
      <AddToListButton disabled={!hasCut} onPress={addToList} />
      <CardSizeContext value={{ ...size, width: tooLong ? size.width : beside }}>
        <LengthCard name="cut" label="Cut Length" tone="onCut" inches={length} />
      </CardSizeContext>
    </View>
  );
}

function NoPipeLeft({ reason, hint }: { reason: string; hint?: string }) {
  const card = useCardStyles();
  const { width, height } = useCardSize();
  useAlert(hint ? `${reason}. ${hint}` : reason);
  return (
    <View
      accessible
      testID="result-cut"
      role="alert"
      style={[card.card, card[height], card.red, { width }]}
    >
      <View style={card.words}>
        <Text testID="result-cut-main" variant="title" tone="onDanger">
          {reason}
        </Text>
        <Text variant="tag" tone="onDanger">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.xs },
});
