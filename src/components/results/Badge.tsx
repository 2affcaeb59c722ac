import { StyleSheet } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { SIZE, type Tone } from '../../services/theme';
import { Text } from '../content/Text';

/** A quantity's letter in its color, as it also appears on the diagram. */
export function Badge({ letter, tone }: { letter: string; tone: Tone }) {
  const colors = useColors();
  return (
    <Text
      center
      variant="tag"
      tone="surface"
      maxScale={1}
      style={[styles.badge, { backgroundColor: colors[tone] }]}
    >
      {letter}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: SIZE.badge, lineHeight: SIZE.badge, borderRadius: SIZE.badge / 2 },
});
