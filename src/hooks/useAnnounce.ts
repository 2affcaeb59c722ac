import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useDevice } from '../contexts/DeviceContext';
import { spoken } from '../services/calc';

/** Has a screen reader say `text` whenever it changes. */
export function useAnnounce(text: string | null, delayMs = 0) {
  const { screen } = useDevice();
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => screen.announce(spoken(text)), delayMs);
    return () => clearTimeout(timer);
  }, [screen, text, delayMs]);
}

/** For a view with `role="alert"`, which a browser says by itself and a phone does not. */
export function useAlert(text: string | null) {
  useAnnounce(Platform.OS === 'web' ? null : text);
}
