import { useEffect } from 'react';

import { useAppState, useAppStore } from '../contexts/StoreContext';
import type { KeptName } from '../services/records';

/** Has a record read, if it is not in yet, and tells what is wrong with it. */
export function useWanted(record: KeptName) {
  const store = useAppStore();
  useEffect(() => void store.want(record), [store, record]);
  return useAppState(({ trouble }) => trouble[record]);
}
