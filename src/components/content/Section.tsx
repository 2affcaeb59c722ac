import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../services/theme';
import { Text } from './Text';

interface Props {
  title: string;
  /** It labels controls, where the other kind heads something to read. */
  minor?: boolean;
}

export function SectionTitle({ title, minor }: Props) {
  return (
    <Text
      style={styles.title}
      role="heading"
      aria-level={2}
      variant={minor ? 'tag' : 'heading'}
      tone={minor ? 'muted' : 'ink'}
    >
      {title}
    </Text>
  );
}

export function Section({ title, minor, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} minor={minor} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, title: { paddingHorizontal: SPACE.xs } });
