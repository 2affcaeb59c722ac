import { StyleSheet, View } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { SIZE, type Tone } from '../../services/theme';
import { Text } from '../content/Text';

/** A quantity's letter in its color, as it also appears on the diagram. */
export function Badge({ letter, tone }: { letter: string; tone: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text variant="tag" tone="surface" maxScale={1}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE.badge,
    height: SIZE.badge,
    borderRadius: SIZE.badge / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
