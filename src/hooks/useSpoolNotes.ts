import { useEffect } from 'react';

import { useAppState, useAppStates, useAppStore } from '../contexts/StoreContext';
import { listedStamps, OUTDATED, outdatedPieces, seekSpools } from '../services/store';

/** How many of the open list's pieces differ from their spools. It has those spools read. */
export function useOutdatedCount() {
  const store = useAppStore();
  const stamps = useAppStates(listedStamps);
  useEffect(() => seekSpools(store, stamps), [store, stamps]);
  return useAppState((state) => outdatedPieces(state).size);
}

/** The warning for a piece that is one of them. */
export const useOutdated = (number: number) =>
  useAppState((state) => outdatedPieces(state).has(number)) ? OUTDATED : undefined;
