import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import type { Passage } from '../../services/reference';
import { SPACE } from '../../services/theme';
import { Diagram } from '../diagrams/Diagram';
import { Facts } from './Facts';
import { SCROLLING } from './scrolling';
import { Section } from './Section';
import { splitToFit, Table, TableBody, TableHead } from './Table';
import { Text } from './Text';

/** All of a passage but its table. */
export function PassageText({ heading, paragraphs = [], facts, draw, drawHeight = 170 }: Passage) {
  return (
    <Section title={heading}>
      {facts && <Facts title={heading} facts={facts} />}
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant={facts ? 'small' : 'body'} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
      {draw && <Diagram draw={draw} height={drawHeight} />}
    </Section>
  );
}

/** A page of passages, which scrolls with each table's headings held in view. */
export function Passages({ passages }: { passages: Passage[] }) {
  const metrics = useMetrics();
  const blocks: ReactElement[] = [];
  const sticky: number[] = [];
  for (const passage of passages) {
    blocks.push(
      <View key={blocks.length} style={styles.text}>
        <PassageText {...passage} />
      </View>,
    );
    const table = passage.table && { title: passage.heading, ...passage.table };
    if (table && Platform.OS === 'web') {
      blocks.push(
        <View key={blocks.length} style={styles.tables}>
          <Table {...table} />
        </View>,
      );
    } else if (table) {
      for (const part of splitToFit(table, metrics)) {
        const at = blocks.length;
        // A sticky header stays until the next one pushes it out, so an empty one ends each table.
        sticky.push(at, at + 2);
        blocks.push(
          <TableHead key={at} {...part} />,
          <TableBody key={at + 1} {...part} />,
          <View key={at + 2} style={styles.end} />,
        );
      }
    }
  }
  return (
    <ScrollView {...SCROLLING} testID="passages" tabIndex={0} stickyHeaderIndices={sticky}>
      {blocks}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACE.xs },
  text: { paddingVertical: SPACE.sm },
  tables: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  end: { height: SPACE.sm },
});
