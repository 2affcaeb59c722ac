import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../services/theme';
import { Text } from './Text';

/** A titled group. A `minor` one labels controls; the other kind heads something to read. */
export function Section({
  title,
  minor,
  children,
}: PropsWithChildren<{ title: string; minor?: boolean }>) {
  return (
    <View style={styles.section}>
      <Text
        style={styles.title}
        role="heading"
        aria-level={2}
        variant={minor ? 'tag' : 'heading'}
        tone={minor ? 'muted' : 'ink'}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, title: { paddingHorizontal: SPACE.xs } });
