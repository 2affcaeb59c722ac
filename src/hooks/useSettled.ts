import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useAppState, useFollowed } from '../contexts/StoreContext';
import type { AppState, Select } from '../services/store';

/** Longer than a gloved thumb takes from one key to the next. */
export const TYPING_PAUSE_MS = 600;

/** Waits for a pause in typing, or else for the frame to be painted. Gives the way to call it off. */
function atRest({ entry }: AppState, act: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(act, entry?.draft ? TYPING_PAUSE_MS : 0);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** For what is too slow to follow every key: parts of the state as they were when it was last at rest, and whether they have changed since. */
export function useSettled<T>(select: Select<T>) {
  const followed = useFollowed();
  const [settled, setSettled] = useState(() => select(followed.getState()));
  const outdated = useAppState((state) => !shallow(select(state), settled));
  const settle = useEffectEvent(() => setSettled(select(followed.getState())));
  useEffect(() => {
    if (!outdated) return;
    let cancel = atRest(followed.getState(), () => settle());
    const unsubscribe = followed.subscribe((state) => {
      cancel();
      cancel = atRest(state, () => settle());
    });
    return () => {
      cancel();
      unsubscribe();
    };
  }, [followed, outdated, settled]);
  return [settled, outdated] as const;
}
