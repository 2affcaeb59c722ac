import { use, useState } from 'react';

import { PausedOnContext } from '../contexts/KeypadContext';
import { useAppStates } from '../contexts/StoreContext';
import type { Select } from '../services/store';

const TYPING = Symbol('typing');

/** For what need not follow every key: part of the state as it was when typing last paused, and whether keys have come since. */
export function useSettled<T>(select: Select<T>) {
  const pausedOn = use(PausedOnContext);
  const now = useAppStates((state) =>
    state.entry?.draft && state.entry.draft !== pausedOn ? TYPING : select(state),
  );
  const [settled, setSettled] = useState(now === TYPING ? undefined : now);
  if (now !== TYPING && now !== settled) setSettled(now);
  return [now === TYPING ? settled : now, now === TYPING] as const;
}
