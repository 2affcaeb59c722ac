import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/types';
import {
  decode,
  encode,
  FRESH_RECORDS,
  isKept,
  RECORD_NAMES,
  storageKey,
  type KeptName,
  type RecordName,
} from './records';
import { withDraft } from './select';
import type { AppState, Trouble } from './state';
import { createWriter, STALL_MS } from './writer';

const QUIET_MS = 300;

export const locks = (trouble: Trouble | undefined) =>
  trouble !== undefined && trouble !== 'unsaved';

/** Moves records between the store and storage. */
export function createSaving({ getState, setState }: StoreApi<AppState>, storage: KeyValueStorage) {
  let quiet: ReturnType<typeof setTimeout> | undefined;

  function setTrouble(record: RecordName, trouble: Trouble | undefined) {
    if (isKept(record) && getState().trouble[record] !== trouble) {
      setState((state) => ({ trouble: { ...state.trouble, [record]: trouble } }));
    }
  }

  async function write(record: RecordName) {
    // What is saved is what the screen shows, so that quitting mid-entry loses no key.
    const value = withDraft(getState())[record];
    await (value
      ? storage.setItem(storageKey(record), encode(value))
      : storage.removeItem(storageKey(record)));
  }

  const writers = new Map(
    RECORD_NAMES.map((record) => [
      record,
      createWriter(
        () => write(record),
        (saved) => setTrouble(record, saved ? undefined : 'unsaved'),
      ),
    ]),
  );

  function flush() {
    clearTimeout(quiet);
    if (getState().loaded) writers.forEach((writer) => writer.flush());
  }

  async function read(record: RecordName) {
    const before = getState()[record];
    try {
      const text = await storage.getItem(storageKey(record));
      // A slow read must not undo what the user has entered since.
      if (getState()[record] !== before) return;
      const value = text === null ? FRESH_RECORDS[record] : decode(record, text);
      if (typeof value === 'string') return setTrouble(record, value);
      setState({ [record]: value });
      setTrouble(record, undefined);
    } catch {
      setTrouble(record, 'unreadable');
    }
  }

  return {
    flush,
    read,

    /** Reads every record. One that stalls is left behind, and comes in if it ever answers. */
    async load() {
      const waiting = new Set(RECORD_NAMES);
      let deadline: ReturnType<typeof setTimeout> | undefined;
      await Promise.race([
        Promise.all(RECORD_NAMES.map((record) => read(record).then(() => waiting.delete(record)))),
        new Promise((resolve) => (deadline = setTimeout(resolve, STALL_MS))),
      ]);
      clearTimeout(deadline);
      waiting.forEach((record) => setTrouble(record, 'unreadable'));
      setState({ loaded: true });
      flush();
    },

    /** Changes records now, and writes them once input has been quiet for a moment. */
    put(changes: Partial<AppState>) {
      const before = withDraft(getState());
      setState(changes);
      const after = withDraft(getState());
      writers.forEach((writer, record) => {
        if (record in changes || after[record] !== before[record]) writer.markChanged();
      });
      clearTimeout(quiet);
      quiet = setTimeout(flush, QUIET_MS);
    },

    /** Copies a locked record's text to a key of its own, and only then lets the record start over. */
    async setAside(record: KeptName) {
      const key = storageKey(record);
      const text = await storage.getItem(key);
      if (text !== null) await storage.setItem(`${key}:kept:${new Date().toISOString()}`, text);
      await storage.removeItem(key);
      await read(record);
    },
  };
}
