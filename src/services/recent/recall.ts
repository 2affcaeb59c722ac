import { shallow } from 'zustand/vanilla/shallow';

import type { Calculation } from '../records';
import { jobOf, modePatch, showJob, tabOf, type AppStore } from '../store';

/** Puts a calculation back whole. Gives the tab that it is on, and whether the shared pipe changed. */
export function recall(store: AppStore, { record, pipe }: Calculation) {
  const job = record.tab === 'tape' ? null : jobOf(record.tab);
  const tab = job ? tabOf(job) : 'reference';
  // First, or the calculator being left would be kept again under the new pipe.
  store.changeSettings({ lastTab: tab });
  if (job) showJob(store, job);

  const before = store.state.getState();
  const mode = job && record.tab === tab && modePatch(job);
  store.put({ [record.tab]: { ...record, ...mode }, ...(pipe && { pipe }) });
  store.flush();
  return { tab, pipeChanged: pipe !== null && !shallow(pipe, before.pipe) };
}
