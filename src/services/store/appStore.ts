import { createStore } from 'zustand/vanilla';

import { invalid, type Result } from '../calc';
import type { KeyValueStorage } from '../device/types';
import { freshCalculator, type CalculatorName, type CalculatorPatch } from './calculators';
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
import { createSaving, locks, type AppState } from './saving';

export const KEPT_TITLE: Record<KeptName, string> = {
  fittings: 'My fittings',
  cutlist: 'The cut list',
};

export function createAppStore(storage: KeyValueStorage) {
  const state = createStore<AppState>(() => ({ ...FRESH_RECORDS, loaded: false, trouble: {} }));
  const { load, read, put, flush, setAside } = createSaving(state, storage);

  return {
    state,
    load,
    flush,
    setAside,

    edit<Name extends CalculatorName>(tab: Name, patch: CalculatorPatch<Name>) {
      const now = state.getState();
      const current = now[tab] ?? freshCalculator(tab, now.settings.defaultAngleDeg);
      const inputs = { ...current.inputs, ...patch.inputs };
      put({ [tab]: { ...current, ...patch, inputs, updatedAt: new Date().toISOString() } });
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
