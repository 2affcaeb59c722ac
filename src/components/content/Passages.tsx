import { StyleSheet } from 'react-native';

import type { Passage } from '../../services/reference';
import { SPACE } from '../../services/theme';
import { Diagram } from '../diagrams/Diagram';
import { Section } from './Section';
import { Table } from './Table';
import { Text } from './Text';

export function Passages({ passages }: { passages: Passage[] }) {
  return passages.map(({ heading, paragraphs = [], draw, table }) => (
    <Section key={heading} title={heading}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
      {draw && <Diagram draw={draw} height={170} />}
      {table && <Table title={heading} {...table} />}
    </Section>
  ));
}

const styles = StyleSheet.create({ paragraph: { paddingHorizontal: SPACE.xs } });
