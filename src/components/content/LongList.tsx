import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { SCROLLING } from './scrolling';

/** It takes no height from its rows, so in a sheet it asks for this much a row. */
const ROW = 72;
const AHEAD = 250;
const IN_ONE_PASS = { initialDrawBatchSize: 16 };
const FROM_THE_TOP = { disabled: true };

interface Props<Item> {
  testID: string;
  items: Item[];
  keyOf(item: Item): string;
  render(item: Item, index: number): ReactElement;
  header?: ReactElement;
}

/** A list that mounts only the rows near the screen, and reuses them as it scrolls. */
export function LongList<Item>({ testID, items, keyOf, render, header }: Props<Item>) {
  const { textScale, safeHeight } = useMetrics();
  return (
    <View
      style={[
        styles.frame,
        { flexBasis: Math.min(safeHeight, (items.length + (header ? 2 : 0)) * ROW * textScale) },
      ]}
    >
      <FlashList
        {...SCROLLING}
        testID={testID}
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.cell}>{render(item, index)}</View>}
        ListHeaderComponent={header}
        drawDistance={AHEAD}
        overrideProps={IN_ONE_PASS}
        maintainVisibleContentPosition={FROM_THE_TOP}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingBottom: 4, gap: 4 },
});
