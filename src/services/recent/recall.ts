import { shallow } from 'zustand/vanilla/shallow';

import { CUT_MODES, TABS, type Calculation, type TabName } from '../records';
import { patched, type AppStore } from '../store';

/** Puts a calculation back whole. Gives the tab that it is on, and whether the shared pipe changed. */
export function recall(store: AppStore, { record, pipe }: Calculation) {
  const cutMode = CUT_MODES.find((mode) => mode === record.tab);
  const tab: TabName = TABS.find((name) => name === record.tab) ?? (cutMode ? 'cut' : 'reference');
  // First, or the calculator being left would be kept again under the new pipe.
  store.changeSettings({ lastTab: tab });

  const before = store.state.getState();
  store.put({
    ...(cutMode && patched(before, 'cut', { cutMode })),
    [record.tab]: record.tab === 'cut' ? { ...record, cutMode: 'length' } : record,
    ...(pipe && { pipe }),
  });
  store.flush();
  return { tab, pipeChanged: pipe !== null && !shallow(pipe, before.pipe) };
}
