import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/types';
import {
  decode,
  encode,
  finishMigrations,
  formatOf,
  FRESH_RECORDS,
  isDocument,
  isKept,
  SINGLE_RECORDS,
  storageKey,
  withSettings,
  type KeptName,
  type RecordName,
  type Settings,
} from '../records';
import { documentsOf, enteredRecords, withDraft } from './select';
import { createSetAside } from './setAside';
import { locks, type AppState, type Trouble } from './state';
import { createWriter, STALL_MS } from './writer';

const QUIET_MS = 300;

/** Moves records between the store and storage. */
export function createSaving(state: StoreApi<AppState>, storage: KeyValueStorage) {
  const { getState, setState } = state;
  const setAside = createSetAside(state, storage);
  let quiet: ReturnType<typeof setTimeout> | undefined;
  let surveying: Promise<void> | undefined;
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
        ? { value: FRESH_RECORDS[record] ?? null, rejected: [] }
        : decode(formatOf(record), text);
    if (typeof decoded === 'string') return setTrouble(record, decoded);
    const { loaded, settings } = getState();
    // Each window stays on its own tab, list and spool.
    const ours = {
      ...changedSettings,
      ...(loaded && {
        lastTab: settings.lastTab,
        openList: settings.openList,
        openSpool: settings.openSpool,
      }),
    };
    const value = record === 'settings' ? { ...decoded.value, ...ours } : decoded.value;
    setState({ [record]: value } as Partial<AppState>);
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

  const writers = new Map<RecordName, ReturnType<typeof createWriter>>();

  function writerOf(record: RecordName) {
    const writer =
      writers.get(record) ??
      createWriter(
        () => write(record),
        (saved) => setTrouble(record, saved ? undefined : 'unsaved'),
      );
    writers.set(record, writer);
    return writer;
  }

  function flush() {
    clearTimeout(quiet);
    if (getState().loaded) writers.forEach((writer) => writer.flush());
  }

  /** Changes the state now, and writes the records that changed once input has been quiet for a moment. */
  function put(changes: Partial<AppState>) {
    const [before, drafted] = [withDraft(getState()), enteredRecords(getState())];
    setState(changes);
    const after = withDraft(getState());
    const touched = Object.keys({ ...changes, ...drafted, ...enteredRecords(getState()) });
    for (const record of [...SINGLE_RECORDS, ...touched.filter(isDocument)])
      if (record in changes || after[record] !== before[record]) writerOf(record).markChanged();
    clearTimeout(quiet);
    quiet = setTimeout(flush, QUIET_MS);
  }

  async function fetchRecord(record: RecordName) {
    const changes = () => writerOf(record).changes();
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

  /** Waits for reads. One that stalls is left behind, and comes in if it ever answers. */
  async function patiently(reads: Promise<unknown>[], awaited: (record: KeptName) => boolean) {
    let deadline: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      Promise.all(reads),
      new Promise((resolve) => (deadline = setTimeout(resolve, STALL_MS))),
    ]);
    clearTimeout(deadline);
    for (const [record, trouble] of Object.entries(getState().trouble))
      if (trouble === 'unread' && isKept(record) && awaited(record))
        setTrouble(record, 'unreadable');
  }

  const read = (...records: RecordName[]) =>
    patiently(records.map(fetchRecord), (record) => records.includes(record));

  /** Finds the documents that are stored. */
  async function survey() {
    const keys = await storage.getAllKeys();
    const found = keys
      .filter(isDocument)
      .filter((key) => getState()[key] === undefined && !getState().trouble[key]);
    setState(({ trouble }) => ({
      surveyed: true,
      trouble: { ...trouble, ...Object.fromEntries(found.map((key) => [key, 'unread'])) },
    }));
    await setAside.findAll(keys);
  }

  return {
    flush,
    put,
    read,

    /** Reads all that the first screen can need. The rest waits until it is wanted. */
    async load() {
      const first = SINGLE_RECORDS.filter((record) => record !== 'recent');
      surveying = survey().catch(() => {});
      await patiently([...first.map(fetchRecord), surveying], (record) => record === 'fittings');
      put({ ...finishMigrations(getState()), loaded: true });
      flush();
    },

    /** Every list is needed for their shared limit, and for a spool to find its pieces. */
    async loadLists() {
      const unread = () =>
        documentsOf(getState(), 'cutlist').filter((name) => getState().trouble[name] === 'unread');
      // A survey that stalled may yet find more.
      if (!getState().surveyed) void surveying?.then(() => read(...unread()));
      await read(...unread());
    },

    /** Reads a record only if its stored text has one of these words, which is far quicker to find out. */
    async readIfMentions(record: KeptName, words: string[]) {
      const text = await storage.getItem(storageKey(record)).catch(() => null);
      if (words.some((word) => text?.includes(word)) && getState().trouble[record] === 'unread')
        await read(record);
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
        writerOf(record).markChanged();
        flush();
      }
      return () => setAside.store(key, text);
    },
  };
}
