import { createStore } from 'zustand/vanilla';

import { invalid, type Result } from '../calc';
import type { KeyValueStorage } from '../device/types';
import type { CalculatorName, CalculatorPatch } from './calculators';
import {
  FRESH_RECORDS,
  isKept,
  NO_NUMBERS,
  RECORD_NAMES,
  storageKey,
  type KeptName,
  type PipeChoice,
  type Records,
  type Settings,
} from './records';
import { createSaving, locks } from './saving';
import { patched, withDraft } from './select';
import type { AppState } from './state';

export const KEPT_TITLE: Record<KeptName, string> = {
  fittings: 'My fittings',
  cutlist: 'The cut list',
};

export function createAppStore(storage: KeyValueStorage) {
  const state = createStore<AppState>(() => ({
    ...FRESH_RECORDS,
    loaded: false,
    trouble: {},
    entry: null,
  }));
  const { load, read, put, flush, setAside } = createSaving(state, storage);

  return {
    state,
    load,
    put,
    flush,
    setAside,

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
      put(NO_NUMBERS);
      flush();
    },

    changeSettings(patch: Partial<Settings>) {
      put({ settings: { ...state.getState().settings, ...patch } });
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
      if (!now.loaded || locks(now.trouble[record])) {
        return invalid(`${KEPT_TITLE[record]} couldn't be loaded, so it can't be changed`);
      }
      const result = change(now[record]);
      if (result.status === 'ok' && result.value !== now[record]) {
        put({ [record]: result.value });
        flush();
      }
      return result;
    },

    retry(record: KeptName) {
      if (locks(state.getState().trouble[record])) void read(record);
      else flush();
    },

    /** Takes in what another window saved, so that this window's next change does not erase it. */
    followForeignWrite(key: string) {
      const record = RECORD_NAMES.filter(isKept).find((kept) => storageKey(kept) === key);
      if (record && state.getState().trouble[record] !== 'unsaved') void read(record);
    },
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
