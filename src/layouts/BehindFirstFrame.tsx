import { useEffect } from 'react';

import { KeypadSheet } from '../components/keypad/KeypadSheet';
import { useAppState, useAppStore } from '../contexts/StoreContext';
import { usePainted } from '../hooks/usePainted';

/** The keypad, its libraries and the cut lists load while the user is still looking for the first field. */
export function BehindFirstFrame() {
  const store = useAppStore();
  const painted = usePainted();
  const due = useAppState(({ entry }) => painted || entry !== null);
  useEffect(() => {
    if (painted) void store.loadLists();
  }, [store, painted]);
  return due && <KeypadSheet />;
}
