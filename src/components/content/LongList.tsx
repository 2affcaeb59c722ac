import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCROLLING } from './scrolling';

interface Props<Item> {
  testID: string;
  items: Item[];
  keyOf(item: Item): string;
  render(item: Item, index: number): ReactElement;
  header?: ReactElement;
}

/** A list that mounts only the rows near the screen, so that its length costs nothing. */
export function LongList<Item>({ testID, items, keyOf, render, header }: Props<Item>) {
  return (
    <FlatList
      {...SCROLLING}
      testID={testID}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.cell}>{render(item, index)}</View>}
      ListHeaderComponent={header}
      windowSize={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={20}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: 4, gap: 4 } });
