import {
  enterDimension,
  pasteInto,
  pressKey,
  startDraft,
  type Draft,
  type Measure,
  type Scale,
} from '../calc';
import { enteredRecords, enteredValue, problemOf, scaleOf, withDraft } from './select';
import type { AppState, Entry, Field, KeypadHost, KeypadPage } from './state';

interface KeypadStore {
  state: { getState(): AppState };
  put(changes: Partial<AppState>): void;
  flush(): void;
}

const PAGE_OF_KEY = new Map<string, KeypadPage>([
  ['16ths', 'sixteenths'],
  ['more', 'more'],
]);

/** Whether a key is one that a page was turned for, and so turns it back. */
const turnsBack = (key: string) => /^\d+\/|^(?:divide|multiply)$/.test(key);

/** `onDiscard` hears of an invalid entry that was given up, leaving its field as it was. */
export function createKeypad(
  { state, put, flush }: KeypadStore,
  onDiscard: (field: Field) => void,
) {
  const entryNow = () => state.getState().entry;

  function edit(change: (draft: Draft, scale: Scale) => Draft, page?: KeypadPage) {
    const now = state.getState();
    if (!now.entry) return;
    const { field, draft } = now.entry;
    const next = change(draft ?? startDraft(field.read(now)), scaleOf(now, field));
    put({ entry: { ...now.entry, draft: next, page: page ?? now.entry.page } });
  }

  /** Stores the open field's draft, and moves on. */
  function leave(entry: Entry | null) {
    const now = state.getState();
    const value = enteredValue(now);
    put({ ...enteredRecords(now), entry });
    if (value !== undefined) now.entry?.field.onEntered?.(value);
    if (now.entry && problemOf(now)) onDiscard(now.entry.field);
  }

  function open(field: Field, host: KeypadHost, page: KeypadPage = 'main') {
    const { entry, settings } = state.getState();
    if (entry?.field.id !== field.id) leave({ field, host, settings, page, draft: null });
    else if (page !== 'main') put({ entry: { ...entry, page } });
  }

  function close() {
    if (!entryNow()) return;
    leave(null);
    flush();
  }

  function next({ field, host }: Entry) {
    if (field.onNext) {
      const entered = enteredValue(state.getState());
      dropDraft(field.id);
      if (!field.onNext(entered === undefined ? field.read(state.getState()) : entered)) close();
      return;
    }
    const round = field.round?.(withDraft(state.getState())) ?? [];
    const following = round[(round.findIndex(({ id }) => id === field.id) + 1) % round.length];
    if (following && following.id !== field.id) open(following, host);
    else close();
  }

  function dropDraft(id: string) {
    const entry = entryNow();
    if (entry?.field.id === id) put({ entry: { ...entry, draft: null } });
  }

  return {
    open,
    close,

    /** For a control that sets a field's value itself: forgets what was being typed there. */
    dropDraft,

    /** Stores what has been typed, if it reads, and leaves the field open. */
    commit() {
      const now = state.getState();
      if (now.entry && enteredRecords(now)) leave({ ...now.entry, draft: null });
    },

    /** Closes the keypad, leaving the field as it was. */
    cancel() {
      put({ entry: null });
      flush();
    },

    /** A form makes its fields anew as it changes. This keeps the open one the latest. */
    refresh(field: Field) {
      const entry = entryNow();
      if (entry?.field.id === field.id && entry.field !== field)
        put({ entry: { ...entry, field } });
    },

    closeIf(test: (entry: Entry) => boolean) {
      const entry = entryNow();
      if (entry && test(entry)) close();
    },

    /** `done`, `next`, `16ths`, `more`, or any key that `pressKey` takes. */
    press(key: string) {
      const entry = entryNow();
      const page = PAGE_OF_KEY.get(key);
      if (!entry) return;
      if (page) return put({ entry: { ...entry, page: entry.page === page ? 'main' : page } });
      if (key !== 'done' && key !== 'next')
        return edit(
          (draft, scale) => pressKey(draft, key, scale),
          turnsBack(key) ? 'main' : undefined,
        );
      // Done and Next wait for an invalid entry to be mended.
      if (problemOf(state.getState())) return;
      if (key === 'next') next(entry);
      else close();
    },

    paste: (text: string) => edit((draft, scale) => pasteInto(draft, text, scale), 'main'),

    enter: (name: string, dimension: Measure) =>
      edit((draft) => enterDimension(draft, name, dimension), 'main'),
  };
}

export type Keypad = ReturnType<typeof createKeypad>;
