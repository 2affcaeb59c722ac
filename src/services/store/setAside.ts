import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/types';
import { storageKey, type RecordName } from '../records';
import type { AppState } from './state';

const MARK = ':kept:';

export const isSetAsideFrom = (record: RecordName, key: string) =>
  key.startsWith(storageKey(record) + MARK);

/** Keeps text that could not be read, each piece under a key of its own, until the user deletes it. */
export function createSetAside(
  { getState, setState }: StoreApi<AppState>,
  storage: KeyValueStorage,
) {
  /** The key meant for the bad parts of a record whose stored text still holds them. */
  const waiting = new Map<RecordName, string>();
  const newKey = (record: RecordName) => storageKey(record) + MARK + new Date().toISOString();

  function show(key: string, text: string | null) {
    const { [key]: _, ...others } = getState().setAside;
    setState({ setAside: text === null ? others : { ...others, [key]: text } });
  }

  async function store(key: string, text: string) {
    await storage.setItem(key, text);
    show(key, text);
  }

  return {
    store,

    /** Takes note of what a read left out. Nothing is written until the record next is. */
    hold(record: RecordName, rejected: unknown[]) {
      const earlier = waiting.get(record);
      if (earlier) show(earlier, null);
      waiting.delete(record);
      if (rejected.length === 0) return;
      const key = newKey(record);
      waiting.set(record, key);
      show(key, JSON.stringify(rejected));
    },

    isHolding: (record: RecordName) => waiting.has(record),

    /** Makes safe what a write of this record would erase. */
    async secure(record: RecordName) {
      const key = waiting.get(record) ?? '';
      const text = getState().setAside[key];
      if (text !== undefined) await storage.setItem(key, text);
      waiting.delete(record);
    },

    storeWhole: (record: RecordName, text: string) => store(newKey(record), text),

    async remove(key: string) {
      await storage.removeItem(key);
      show(key, null);
    },

    async findAll(keys: readonly string[]) {
      for (const key of keys) if (key.includes(MARK)) show(key, await storage.getItem(key));
    },
  };
}
