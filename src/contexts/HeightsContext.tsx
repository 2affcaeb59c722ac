import { useState, type PropsWithChildren } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { requiredContext } from './requiredContext';

type Heights = Partial<Record<string, number>>;

const [HeightsContext, useHeightsStore] = requiredContext<StoreApi<Heights>>('HeightsProvider');

/** Holds the heights of a screen's views, by name, as each was last laid out while it showed. */
export function HeightsProvider({ children }: PropsWithChildren) {
  const [heights] = useState(() => createStore<Heights>(() => ({})));
  return <HeightsContext value={heights}>{children}</HeightsContext>;
}

export const useHeights = <T,>(select: (heights: Heights) => T) =>
  useStore(useHeightsStore(), useShallow(select));

/** Gives the `onLayout` of the view of that name. */
export function useMeasure(name: string) {
  const heights = useHeightsStore();
  return ({ nativeEvent }: LayoutChangeEvent) => {
    const height = Math.round(nativeEvent.layout.height);
    if (height > 0 && height !== heights.getState()[name]) heights.setState({ [name]: height });
  };
}
