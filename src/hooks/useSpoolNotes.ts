import { useEffect } from 'react';

import { useAppState, useAppStates, useAppStore } from '../contexts/StoreContext';
import type { Piece } from '../services/cutlist';
import { listedStamps, notesOn, outdatedPieces, seekSpools } from '../services/store';

/** How many of the open list's pieces differ from their spools. It has those spools read. */
export function useOutdatedCount() {
  const store = useAppStore();
  const stamps = useAppStates(listedStamps);
  useEffect(() => seekSpools(store, stamps), [store, stamps]);
  return useAppState((state) => outdatedPieces(state).size);
}

export const useSpoolNotes = (piece?: Piece) =>
  useAppStates((state) => piece && notesOn(state, piece));
