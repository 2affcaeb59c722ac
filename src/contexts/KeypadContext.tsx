import { createContext, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { createKeypad, type Keypad, type KeypadHost, type KeypadState } from '../services/store';
import { requiredContext } from './requiredContext';
import { useAppStore } from './StoreContext';
import { useShowToast } from './ToastContext';

const [KeypadContext, useKeypad] = requiredContext<Keypad>('KeypadProvider');
export { useKeypad };

export const KeypadHostContext = createContext<KeypadHost>('screen');

/** The ids that Next goes round, joined by spaces so that the value is equal from key to key. */
export const FieldOrderContext = createContext('');

export function KeypadProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const showToast = useShowToast();
  const [keypad] = useState(() =>
    createKeypad({
      onClose: store.flush,
      onDiscard: ({ label }) => showToast({ text: `${label} is back to what it was` }),
    }),
  );
  return <KeypadContext value={keypad}>{children}</KeypadContext>;
}

export function useKeypadState<T>(select: (state: KeypadState) => T): T {
  return useStore(useKeypad().state, select);
}

/** Whether the keypad is up over the screen, or inside a sheet. */
export const useTyping = (host: KeypadHost = 'screen') =>
  useKeypadState((state) => state.host === host);
