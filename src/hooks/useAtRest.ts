import { useEffect, useEffectEvent } from 'react';

import { useShown } from '../contexts/ShownContext';
import { useFollowed } from '../contexts/StoreContext';
import type { AppState } from '../services/store';

/** Longer than a gloved thumb takes from one key to the next. */
export const TYPING_PAUSE_MS = 600;

/** For what need not follow every key. Acts when typing pauses, and `delayMs` after any other change is painted. */
export function useAtRest(act: (state: AppState) => void, delayMs = 0) {
  const followed = useFollowed();
  const shown = useShown();
  const rest = useEffectEvent(() => act(followed.getState()));
  useEffect(() => {
    if (!shown) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let frame = 0;
    const cancel = () => {
      clearTimeout(timer);
      cancelAnimationFrame(frame);
    };
    const after = (ms: number) => (timer = setTimeout(() => rest(), ms));
    const wait = ({ entry }: AppState) => {
      cancel();
      if (entry?.draft) after(TYPING_PAUSE_MS);
      else frame = requestAnimationFrame(() => after(delayMs));
    };
    wait(followed.getState());
    const unsubscribe = followed.subscribe(wait);
    return () => {
      cancel();
      unsubscribe();
    };
  }, [followed, shown, delayMs]);
}
