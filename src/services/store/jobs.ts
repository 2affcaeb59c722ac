import { CUT_MODES, type TabName } from '../records';
import type { AppStore } from './appStore';

/** A tab that is one calculator, or a mode of one that has several. */
export type JobName = 'rolling' | 'grade' | 'single' | (typeof CUT_MODES)[number];

/** Puts a job's tab in its mode, and gives that tab. */
export function showJob(store: AppStore, job: JobName): TabName {
  if (job === 'rolling' || job === 'grade') return job;
  if (job === 'single') return 'simple';
  store.edit('cut', { cutMode: job });
  return 'cut';
}
