import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/types';
import {
  decode,
  encode,
  finishMigrations,
  formatOf,
  FRESH_RECORDS,
  isKept,
  RECORD_NAMES,
  storageKey,
  withSettings,
  type KeptName,
  type RecordName,
  type Settings,
} from '../records';
import { withDraft } from './select';
import { createSetAside } from './setAside';
import type { AppState, Trouble } from './state';
import { createWriter, STALL_MS } from './writer';

const QUIET_MS = 300;

export const locks = (trouble: Trouble | undefined) =>
  trouble !== undefined && trouble !== 'unsaved';

/** Moves records between the store and storage. */
export function createSaving(state: StoreApi<AppState>, storage: KeyValueStorage) {
  const { getState, setState } = state;
  const setAside = createSetAside(state, storage);
  let quiet: ReturnType<typeof setTimeout> | undefined;
  /** The settings changed here that storage does not have yet. */
  let changedSettings: Partial<Settings> = {};

  function setTrouble(record: RecordName, trouble: Trouble | undefined) {
    if (isKept(record) && getState().trouble[record] !== trouble) {
      setState((now) => ({ trouble: { ...now.trouble, [record]: trouble } }));
    }
  }

  function takeIn(record: RecordName, text: string | null) {
    const decoded =
      text === null
        ? { value: FRESH_RECORDS[record], rejected: [] }
        : decode(formatOf(record), text);
    if (typeof decoded === 'string') return setTrouble(record, decoded);
    const { loaded, settings } = getState();
    // Each window stays on its own tab.
    const ours = { ...changedSettings, ...(loaded && { lastTab: settings.lastTab }) };
    setState({ [record]: record === 'settings' ? { ...decoded.value, ...ours } : decoded.value });
    setAside.hold(record, decoded.rejected);
    setTrouble(record, undefined);
  }

  /** Settings are changed in the stored text, so that one never read here is never lost. */
  async function writeSettings() {
    const changes = changedSettings;
    const stored = await storage.getItem(storageKey('settings'));
    const text = withSettings(stored, { ...changes, ...changedSettings });
    await storage.setItem(storageKey('settings'), text);
    if (changes !== changedSettings) return;
    if (text !== encode(formatOf('settings'), getState().settings)) takeIn('settings', text);
    changedSettings = {};
  }

  async function write(record: RecordName) {
    if (record === 'settings') return writeSettings();
    if (setAside.isHolding(record)) await setAside.secure(record);
    // What is saved is what the screen shows, so that quitting mid-entry loses no key.
    const value = withDraft(getState())[record];
    await (value
      ? storage.setItem(storageKey(record), encode(formatOf(record), value))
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

  /** Changes the state now, and writes the records that changed once input has been quiet for a moment. */
  function put(changes: Partial<AppState>) {
    const before = withDraft(getState());
    setState(changes);
    const after = withDraft(getState());
    writers.forEach((writer, record) => {
      if (record in changes || after[record] !== before[record]) writer.markChanged();
    });
    clearTimeout(quiet);
    quiet = setTimeout(flush, QUIET_MS);
  }

  async function fetchRecord(record: RecordName) {
    const changes = () => writers.get(record)?.changes();
    const before = changes();
    // A slow read must not undo what the user has entered since, nor lock it.
    const overtaken = () => changes() !== before;
    try {
      const text = await storage.getItem(storageKey(record));
      const merges = record === 'settings' && Object.keys(changedSettings).length > 0;
      if (!overtaken() || merges) takeIn(record, text);
    } catch {
      if (!overtaken()) setTrouble(record, 'unreadable');
    }
  }

  /** Reads records. One that stalls is left behind, and comes in if it ever answers. */
  async function read(...records: RecordName[]) {
    let deadline: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      Promise.all(records.map(fetchRecord)),
      new Promise((resolve) => (deadline = setTimeout(resolve, STALL_MS))),
    ]);
    clearTimeout(deadline);
    for (const record of records.filter(isKept))
      if (getState().trouble[record] === 'unread') setTrouble(record, 'unreadable');
  }

  return {
    flush,
    put,
    read,

    /** Reads all that the first screen can need. Recent waits until it is wanted. */
    async load() {
      await read(...RECORD_NAMES.filter((record) => record !== 'recent'));
      put({ ...finishMigrations(getState()), loaded: true });
      flush();
      setAside.findAll().catch(() => {});
    },

    changeSettings(changes: Partial<Settings>) {
      changedSettings = { ...changedSettings, ...changes };
      put({ settings: { ...getState().settings, ...changes } });
      flush();
    },

    /** Copies a locked record's text to a key of its own, and only then lets the record start over. */
    async startOver(record: KeptName) {
      const text = await storage.getItem(storageKey(record));
      if (text !== null) await setAside.storeWhole(record, text);
      await storage.removeItem(storageKey(record));
      await read(record);
    },

    /** Deletes what was set aside from a record, and gives the way to bring it back. */
    async deleteSetAside(record: KeptName, key: string) {
      const text = getState().setAside[key] ?? '';
      await setAside.remove(key);
      if (setAside.isHolding(record) && !locks(getState().trouble[record])) {
        writers.get(record)?.markChanged();
        flush();
      }
      return () => setAside.store(key, text);
    },
  };
}
