import { useState } from 'react';

import { useAppStore } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { answerOf, reasonOf, type Result } from '../services/calc';
import { listNames, listOf, type AppStore, type Relisting } from '../services/store';
import { useListUndo } from './useListUndo';

/** Runs `relist`, says what it did, and offers Undo for what it altered. `spoiled` are the cut pieces that will no longer do. */
export function useRelisting(relist: (store: AppStore) => Result<Relisting>) {
  const store = useAppStore();
  const showToast = useShowToast();
  const wayBack = useListUndo();
  const [spoiled, setSpoiled] = useState<string[]>([]);
  const dismiss = () => setSpoiled([]);

  function run() {
    const before = store.shown();
    const result = relist(store);
    const done = answerOf(result);
    const steps = listNames(before)
      .filter((name) => listOf(before, name) !== listOf(store.shown(), name))
      .map((name) => wayBack(name, listOf(before, name)));
    const undo = () => [...steps, dismiss].forEach((step) => step());
    showToast({
      text: done?.text ?? reasonOf(result) ?? '',
      undo: done?.altered ? undo : undefined,
    });
    setSpoiled(done?.spoiled ?? []);
  }
  return { run, spoiled, dismiss };
}
