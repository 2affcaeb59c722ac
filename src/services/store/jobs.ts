import { CUT_MODES, SIMPLE_MODES, type CalculatorName, type TabName } from '../records';
import type { AppStore } from './appStore';
import type { AppState } from './state';

export const MODES = { simple: SIMPLE_MODES, cut: CUT_MODES };
export type Mode = (typeof MODES)[keyof typeof MODES][number];

/** A tab that is one calculator, or a mode of one that has several. */
export type JobName = 'rolling' | 'grade' | Mode;

export const modeOf = ({ simple, cut }: AppState, tab: keyof typeof MODES): Mode =>
  tab === 'simple' ? (simple?.simpleMode ?? 'single') : (cut?.cutMode ?? 'length');

/** A tab's first mode is the calculator of that tab's own name. */
export const jobOf = (calculator: Exclude<CalculatorName, 'tape'>): JobName =>
  calculator === 'simple' || calculator === 'cut' ? MODES[calculator][0] : calculator;

export const tabOf = (job: JobName): TabName =>
  job === 'rolling' || job === 'grade'
    ? job
    : SIMPLE_MODES.some((mode) => mode === job)
      ? 'simple'
      : 'cut';

/** What a tab's first calculator stores, to say that the tab is on this job. */
export function modePatch(job: JobName) {
  const simpleMode = SIMPLE_MODES.find((mode) => mode === job);
  const cutMode = CUT_MODES.find((mode) => mode === job);
  return { ...(simpleMode && { simpleMode }), ...(cutMode && { cutMode }) };
}

/** Puts a job's tab in its mode. */
export function showJob(store: AppStore, job: JobName) {
  const patch = modePatch(job);
  if (patch.simpleMode) store.edit('simple', patch);
  if (patch.cutMode) store.edit('cut', patch);
}
