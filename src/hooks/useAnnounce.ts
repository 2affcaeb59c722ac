import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useDevice } from '../contexts/DeviceContext';
import { spoken } from '../services/calc';

/** Long enough that a screen reader says the answer to a number, and not to each of its digits. */
const TYPING_PAUSE_MS = 700;

/** Has a screen reader say `text` whenever it changes and then holds still. */
export function useAnnounce(text: string | null, delayMs = TYPING_PAUSE_MS) {
  const { screen } = useDevice();
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => screen.announce(spoken(text)), delayMs);
    return () => clearTimeout(timer);
  }, [screen, text, delayMs]);
}

/** For a view with `role="alert"`, which a browser says by itself and a phone does not. */
export function useAlert(text: string | null) {
  useAnnounce(Platform.OS === 'web' ? null : text, 0);
}
