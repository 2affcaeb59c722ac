import { useEffect } from 'react';

import { useAppState, useAppStore } from '../contexts/StoreContext';
import { OUTDATED, outdatedPieces, spoolToCheck } from '../services/store';

/** How many of the open list's pieces differ from their spools. It has those spools read. */
export function useOutdatedCount() {
  const store = useAppStore();
  const unread = useAppState(spoolToCheck);
  useEffect(() => {
    if (unread) void store.want(unread);
  }, [store, unread]);
  return useAppState((state) => outdatedPieces(state).size);
}

/** The warning for a piece that is one of them. */
export const useOutdated = (number: number) =>
  useAppState((state) => outdatedPieces(state).has(number)) ? OUTDATED : undefined;
