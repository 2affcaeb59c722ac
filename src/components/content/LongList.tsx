import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

interface Props<Item> {
  testID: string;
  items: Item[];
  keyOf(item: Item): string;
  render(item: Item): ReactElement;
  header?: ReactElement;
}

/** A list that mounts only the rows near the screen, so that its length costs nothing. */
export function LongList<Item>({ testID, items, keyOf, render, header }: Props<Item>) {
  return (
    <FlatList
      testID={testID}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.cell}>{render(item)}</View>}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={20}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: 4, gap: 4 } });
