import { createContext, useState, type PropsWithChildren } from 'react';

import { createKeypad, type Keypad, type KeypadHost } from '../services/store';
import { requiredContext } from './requiredContext';
import { useAppState, useAppStore } from './StoreContext';
import { useShowToast } from './ToastContext';

const [KeypadContext, useKeypad] = requiredContext<Keypad>('KeypadProvider');
export { useKeypad };

export const KeypadHostContext = createContext<KeypadHost>('screen');

export function KeypadProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const showToast = useShowToast();
  const [keypad] = useState(() =>
    createKeypad(store, ({ label }) => showToast({ text: `${label} is back to what it was` })),
  );
  return <KeypadContext value={keypad}>{children}</KeypadContext>;
}

/** Whether the keypad is up over the screen, or inside a sheet. */
export const useTyping = (host: KeypadHost = 'screen') =>
  useAppState(({ entry }) => entry?.host === host);
