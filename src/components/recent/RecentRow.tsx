import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { describeCalculation, whenInWords } from '../../services/recent';
import type { RecentItem } from '../../services/records';
import { RADIUS, SPACE } from '../../services/theme';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Touchable } from '../controls/Touchable';

interface Props {
  item: RecentItem;
  /** Counted from 1, the newest. */
  place: number;
  onRecall(item: RecentItem): void;
  onEdit(item: RecentItem): void;
}

export function RecentRow({ item, place, onRecall, onEdit }: Props) {
  const styles = useStyles();
  const { columnWidth } = useMetrics();
  const { title, inputs, pipe, answerLabel, answer } = useAppStates((state) =>
    describeCalculation(state, item),
  );
  const isCut = answerLabel === 'Cut' && answer !== '—';
  const heading = item.name || title;
  const footing = [pipe, whenInWords(item.at), item.pinned && 'Pinned'].filter(Boolean).join(' · ');
  return (
    <Row>
      <Touchable
        testID={`recent-${place}`}
        label={`${heading}, ${answerLabel} ${answer}, ${inputs}, ${footing}`}
        hint="Puts this calculation back."
        onPress={() => onRecall(item)}
        style={styles.row}
      >
        <View style={styles.headline}>
          <Text variant="label" style={styles.words}>
            {heading}
          </Text>
          <View style={[styles.answer, isCut && styles.yellow]}>
            <Text variant="small" tone={isCut ? 'onCut' : 'muted'} maxScale={1.4}>
              {answerLabel}
            </Text>
            <Text variant="title" tone={isCut ? 'onCut' : 'ink'} fit={columnWidth - 170}>
              {answer}
            </Text>
          </View>
        </View>
        <Text variant="tag">{inputs}</Text>
        <Text variant="small" tone="muted">
          {footing}
        </Text>
      </Touchable>
      <Button
        testID={`edit-recent-${place}`}
        icon={item.pinned ? 'pin' : 'edit'}
        kind={item.pinned ? 'primary' : 'plain'}
        label={`Name, pin or delete ${heading}, ${answer}`}
        onPress={() => onEdit(item)}
      />
    </Row>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flex: 1,
      gap: 2,
      paddingHorizontal: 10,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
    words: { maxWidth: '100%' },
    answer: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: 6,
      marginLeft: 'auto',
      paddingHorizontal: SPACE.sm,
      borderRadius: 8,
    },
    yellow: { backgroundColor: colors.cut },
  }),
);
