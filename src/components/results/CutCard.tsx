import { View } from 'react-native';

import { LengthCard } from './LengthCard';
import { useCardStyles } from './ResultCard';
import { useCardSize } from '../../contexts/CardSizeContext';
import { useAlert } from '../../hooks/useAnnounce';
import { answerOf, reasonOf, type Cut, type Result } from '../../services/calc';
import { Text } from '../content/Text';

/** The length to cut: yellow, or red when the fittings leave no pipe. */
export function CutCard({ result }: { result: Result<Cut> }) {
  const styles = useCardStyles();
  const { width, height } = useCardSize();
  const reason = reasonOf(result);
  useAlert(reason ?? null);

  if (!reason)
    return (
      <LengthCard name="cut" label="Cut Length" tone="onCut" inches={answerOf(result)?.length} />
    );
  return (
    <View
      accessible
      testID="result-cut"
      role="alert"
      style={[styles.card, styles[height], styles.red, { width }]}
    >
      <View style={styles.words}>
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
