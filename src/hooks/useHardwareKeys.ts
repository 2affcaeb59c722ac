import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useKeypad } from '../contexts/KeypadContext';
import type { Keypad } from '../services/store';

const KEY_OF: Record<string, string> = {
  Backspace: 'back',
  Delete: 'clear',
  Enter: 'done',
  Tab: 'next',
  ArrowUp: 'plus',
  ArrowDown: 'minus',
};

function listenToKeyboard(keypad: Keypad) {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const take = (event: Event, act: () => void) => {
    event.preventDefault();
    event.stopPropagation();
    act();
  };

  window.addEventListener(
    'keydown',
    (event) => {
      const key = event.key.length === 1 ? event.key : KEY_OF[event.key];
      if (key && !event.ctrlKey && !event.metaKey) take(event, () => keypad.press(key));
    },
    options,
  );
  // On key-up, where a sheet listens too, so that Escape closes the keypad and leaves the sheet.
  window.addEventListener(
    'keyup',
    (event) => event.key === 'Escape' && take(event, keypad.close),
    options,
  );
  window.addEventListener(
    'paste',
    (event) => {
      const text = event.clipboardData?.getData('text');
      if (text?.trim()) take(event, () => keypad.paste(text));
    },
    options,
  );
  return () => listening.abort();
}

function listenToBackButton(keypad: Keypad) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    keypad.close();
    return true;
  });
  return () => subscription.remove();
}

/** While the keypad is up, a browser's keyboard types into it and Android's back button closes it. */
export function useHardwareKeys() {
  const keypad = useKeypad();
  useEffect(
    () => (Platform.OS === 'web' ? listenToKeyboard(keypad) : listenToBackButton(keypad)),
    [keypad],
  );
}
