import { StyleSheet, View } from 'react-native';

import { CardSizeContext, useCardSize } from '../../contexts/CardSizeContext';
import { useAlert } from '../../hooks/useAnnounce';
import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { answerOf, formatLength, type Cut, type Result } from '../../services/calc';
import { pieceFrom, type CutOrigin } from '../../services/solvers';
import { SIZE, SPACE, textWidth } from '../../services/theme';
import { Text } from '../content/Text';
import { AddToListButton } from '../cutlist/AddToListButton';
import { PADDING } from './fitCard';
import { LengthCard } from './LengthCard';
import { useCardStyles } from './ResultCard';

/** The length to cut, with Add to list beside it: yellow, or red when the fittings leave no pipe. */
export function CutCard({ result, origin }: { result: Result<Cut>; origin: CutOrigin }) {
  const size = useCardSize();
  const display = useDisplay();
  const { add } = useCutList();
  if (result.status === 'invalid') return <NoPipeLeft reason={result.reason} />;

  const cut = answerOf(result);
  const beside = size.width - SIZE.target - SPACE.xs;
  const tooLong =
    cut && textWidth(formatLength(cut.length, display), 'result') > beside - 2 * PADDING;
  return (
    <View style={[styles.row, { width: size.width }]}>
      <AddToListButton
        disabled={!cut}
        onPress={() => cut && add(pieceFrom(cut, origin, display))}
      />
      <CardSizeContext value={{ ...size, width: tooLong ? size.width : beside }}>
        <LengthCard name="cut" label="Cut Length" tone="onCut" inches={cut?.length} />
      </CardSizeContext>
    </View>
  );
}

function NoPipeLeft({ reason }: { reason: string }) {
  const card = useCardStyles();
  const { width, height } = useCardSize();
  useAlert(reason);
  return (
    <View
      accessible
      testID="result-cut"
      role="alert"
      style={[card.card, card[height], card.red, { width }]}
    >
      <View style={card.words}>
        <Text variant="tag" tone="onDanger">
          Cut Length
        </Text>
        <Text testID="result-cut-main" variant="title" tone="onDanger">
          {reason}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.xs },
});
