import { useEffect, useState } from 'react';

import { useAppStates, useAppStore } from '../contexts/StoreContext';
import type { Draft } from '../services/calc';
import { problemOf, type AppState } from '../services/store';

/** Longer than a gloved thumb takes from one key to the next. */
export const TYPING_PAUSE_MS = 600;

/** The state, or null from a key until typing pauses. It is for what need not follow every key. */
export function useSettledState(): AppState | null {
  const store = useAppStore();
  const [pausedOn, setPausedOn] = useState<Draft>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const wait = ({ entry }: AppState) => {
      clearTimeout(timer);
      if (entry?.draft) timer = setTimeout(setPausedOn, TYPING_PAUSE_MS, entry.draft);
    };
    wait(store.state.getState());
    const unsubscribe = store.state.subscribe(wait);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return useAppStates((state) => {
    const draft = state.entry?.draft;
    if (draft && draft !== pausedOn) return null;
    // Opening a field changes no figure, so it is left out of what is compared.
    return problemOf(state) ? state : { ...state, entry: null };
  });
}
