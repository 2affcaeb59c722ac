import { createStore } from 'zustand/vanilla';

import { invalid, type Result } from '../calc';
import type { KeyValueStorage } from '../device/types';
import {
  FRESH_RECORDS,
  isKept,
  keptTitle,
  NO_NUMBERS,
  type CalculatorName,
  type CalculatorPatch,
  type KeptName,
  type PipeChoice,
  type Records,
} from '../records';
import { createSaving } from './saving';
import { patched, withDraft } from './select';
import { locks, type AppState } from './state';

export const FIRST_STATE: AppState = {
  ...FRESH_RECORDS,
  loaded: false,
  surveyed: false,
  trouble: { fittings: 'unread', cutlist: 'unread', recent: 'unread' },
  setAside: {},
  entry: null,
};

export function createAppStore(storage: KeyValueStorage) {
  const state = createStore<AppState>(() => FIRST_STATE);
  const saving = createSaving(state, storage);
  const { read, put, flush } = saving;

  return {
    ...saving,
    state,

    /** The state as the screen shows it at this moment. */
    shown: () => withDraft(state.getState()),

    edit<Name extends CalculatorName>(tab: Name, patch: CalculatorPatch<Name>) {
      put(patched(state.getState(), tab, patch));
    },

    reset(tab: CalculatorName) {
      put({ [tab]: null });
      flush();
    },

    clearNumbers() {
      put({ ...NO_NUMBERS, trouble: { ...state.getState().trouble, recent: undefined } });
      flush();
    },

    choosePipe(patch: Partial<PipeChoice>) {
      put({ pipe: { ...state.getState().pipe, ...patch } });
    },

    /** Changes what the user built up and saves it at once, unless `change` or a lock refuses. */
    changeKept<Name extends KeptName>(
      record: Name,
      change: (value: Records[Name]) => Result<Records[Name]>,
    ): Result<Records[Name]> {
      const now = state.getState();
      if (now.trouble[record] === 'unread')
        return invalid(`${keptTitle(record)} is still loading. Try again`);
      if (locks(now.trouble[record]) || (now[record] === undefined && !now.surveyed))
        return invalid(`${keptTitle(record)} couldn't be loaded, so it can't be changed`);
      const result = change(now[record]);
      if (result.status === 'ok' && result.value !== now[record]) {
        put({ [record]: result.value } as Partial<Records>);
        flush();
      }
      return result;
    },

    /** Reads a record that is not in yet, or whose last read came to nothing. */
    async want(record: KeptName) {
      if (locks(state.getState().trouble[record])) await read(record);
    },

    /** Takes in what another window saved, so that this window's next change does not erase it. */
    followForeignWrite(key: string) {
      if (key === 'settings') void read(key);
      if (!isKept(key)) return;
      const trouble = state.getState().trouble[key];
      if (trouble !== 'unsaved' && trouble !== 'unread') void read(key);
    },
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
