import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The heights of some views, by name, as each was last laid out while it showed. */
export function useHeights() {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const measure = (name: string, event: LayoutChangeEvent) => {
    const height = Math.round(event.nativeEvent.layout.height);
    if (height > 0) setHeights((now) => (now[name] === height ? now : { ...now, [name]: height }));
  };
  return [heights, measure] as const;
}

export type Measure = ReturnType<typeof useHeights>[1];
