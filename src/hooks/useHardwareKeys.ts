import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useKeypad } from '../contexts/KeypadContext';
import { useAppState } from '../contexts/StoreContext';
import type { Keypad } from '../services/store';
import { useBack } from './useBack';

const KEY_OF: Record<string, string> = {
  Backspace: 'back',
  Delete: 'clear',
  Enter: 'done',
  Tab: 'next',
  ArrowUp: 'plus',
  ArrowDown: 'minus',
  '+': 'add',
  '−': 'subtract',
  '*': 'multiply',
  '×': 'multiply',
  '÷': 'divide',
};

/** The main row's dash is a length's hyphen, so only the number pad's subtracts. */
const keyOf = ({ key, code }: KeyboardEvent) =>
  code === 'NumpadSubtract' ? 'subtract' : (KEY_OF[key] ?? (key.length === 1 ? key : undefined));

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
      const key = keyOf(event);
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

/** While the keypad is up, a browser's keyboard types into it and Back closes it. */
export function useHardwareKeys() {
  const keypad = useKeypad();
  const typing = useAppState(({ entry }) => entry !== null);
  useBack(keypad.close, typing);
  useEffect(
    () => (typing && Platform.OS === 'web' ? listenToKeyboard(keypad) : undefined),
    [keypad, typing],
  );
}
