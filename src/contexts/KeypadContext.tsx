import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import type { Draft } from '../services/calc';
import { createKeypad, type Keypad, type KeypadHost } from '../services/store';
import { requiredContext } from './requiredContext';
import { useAppState, useAppStore } from './StoreContext';
import { useShowToast } from './ToastContext';

const [KeypadContext, useKeypad] = requiredContext<Keypad>('KeypadProvider');
export { useKeypad };

export const KeypadHostContext = createContext<KeypadHost>('screen');

/** Longer than a gloved thumb takes from one key to the next. */
export const TYPING_PAUSE_MS = 600;

/** The draft that typing last paused on. */
export const PausedOnContext = createContext<Draft | null>(null);

export function KeypadProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const showToast = useShowToast();
  const [keypad] = useState(() =>
    createKeypad(store, ({ label }) => showToast({ text: `${label} is back to what it was` })),
  );
  const [pausedOn, setPausedOn] = useState<Draft | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.state.subscribe(({ entry }) => {
      clearTimeout(timer);
      if (entry?.draft) timer = setTimeout(setPausedOn, TYPING_PAUSE_MS, entry.draft);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  return (
    <KeypadContext value={keypad}>
      <PausedOnContext value={pausedOn}>{children}</PausedOnContext>
    </KeypadContext>
  );
}

/** Whether the keypad is up over the screen, or inside a sheet. */
export const useTyping = (host: KeypadHost = 'screen') =>
  useAppState(({ entry }) => entry?.host === host);
