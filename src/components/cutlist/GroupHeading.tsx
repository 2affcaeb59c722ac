import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../services/theme';
import { Text } from '../content/Text';

/** Heads a pipe's pieces, or if `minor`, one stick's. */
export function GroupHeading({
  title,
  detail,
  minor,
}: {
  title: string;
  detail: string;
  minor?: boolean;
}) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        aria-level={minor ? 3 : 2}
        variant={minor ? 'label' : 'heading'}
        style={styles.text}
      >
        {title}
      </Text>
      <Text variant="tag" tone="muted" style={styles.text}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  text: { maxWidth: '100%' },
});
