import { useShallow } from 'zustand/react/shallow';

import { useAppState } from '../contexts/StoreContext';
import type { Display } from '../services/calc';

export function useDisplay(): Display {
  return useAppState(
    useShallow(({ settings }) => ({ lengths: settings.lengths, decimals: settings.decimals })),
  );
}
