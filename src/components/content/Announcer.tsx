import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../../contexts/DeviceContext';
import { useShown } from '../../contexts/ShownContext';
import { useFollowed } from '../../contexts/StoreContext';
import { TYPING_PAUSE_MS } from '../../hooks/useSettled';
import { spoken } from '../../services/calc';
import type { Select } from '../../services/store';

/** Has a screen reader say the answer to a number, and not to each of its digits. */
export function Announcer({ text }: { text: Select<string | null> }) {
  const { screen } = useDevice();
  const followed = useFollowed();
  const shown = useShown();
  const answer = useEffectEvent(() => text(followed.getState()));
  useEffect(() => {
    if (!shown) return;
    let said: string | null = null;
    const say = () => {
      const words = answer();
      if (words && words !== said) screen.announce(spoken(words));
      said = words;
    };
    let timer = setTimeout(say, TYPING_PAUSE_MS);
    const unsubscribe = followed.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(say, TYPING_PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [screen, followed, shown]);
  return null;
}
