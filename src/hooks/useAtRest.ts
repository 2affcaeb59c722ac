import { useEffect, useEffectEvent } from 'react';

import { useShown } from '../contexts/ShownContext';
import { useFollowed } from '../contexts/StoreContext';
import type { AppState } from '../services/store';
import { afterPaint } from './usePainted';

/** Longer than a gloved thumb takes from one key to the next. */
export const TYPING_PAUSE_MS = 600;

function afterPause(act: () => void) {
  const timer = setTimeout(act, TYPING_PAUSE_MS);
  return () => clearTimeout(timer);
}

/** For what need not follow every key. Acts when typing pauses, and `delayMs` after any other change is painted. */
export function useAtRest(act: (state: AppState) => void, delayMs = 0) {
  const followed = useFollowed();
  const shown = useShown();
  const rest = useEffectEvent(() => act(followed.getState()));
  useEffect(() => {
    if (!shown) return;
    let cancel = () => {};
    const wait = ({ entry }: AppState) => {
      cancel();
      cancel = entry?.draft ? afterPause(() => rest()) : afterPaint(() => rest(), delayMs);
    };
    wait(followed.getState());
    const unsubscribe = followed.subscribe(wait);
    return () => {
      cancel();
      unsubscribe();
    };
  }, [followed, shown, delayMs]);
}
