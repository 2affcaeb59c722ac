import { ok } from '../calc';
import { CALCULATOR_NAMES, type Calculation } from '../records';
import { jobOf, locks, modeOf, withDraft, type AppState, type AppStore } from '../store';
import { calculationIn } from './describe';
import { isSameCalculation, withCalculation } from './rows';

function onScreen(state: AppState) {
  const tab = state.settings.lastTab;
  const job = tab === 'simple' || tab === 'cut' ? modeOf(state, tab) : tab;
  return CALCULATOR_NAMES.find((name) => name !== 'tape' && jobOf(name) === job);
}

/** Whether the keypad closed, or went back round to an earlier field to start the next job. */
function finishedTyping(now: AppState, before: AppState) {
  const round = before.entry?.field.round?.(now) ?? [];
  const placeIn = ({ entry }: AppState) => round.findIndex(({ id }) => id === entry?.field.id);
  return !now.entry || placeIn(now) < placeIn(before);
}

/** Keeps each answer in Recent without being asked. */
export function watchAnswers(store: AppStore) {
  /** Answers wait here until Recent has been read. */
  const waiting: { calculation: Calculation; at: string; typed: boolean }[] = [];

  function file() {
    if (locks(store.state.getState().trouble.recent)) return;
    for (const { calculation, at, typed } of waiting.splice(0)) {
      const state = store.state.getState();
      // A row that was only put back keeps its place and its time.
      if (
        typed ||
        !state.recent.items.some(
          (item) =>
            item.record.inputs === calculation.record.inputs &&
            isSameCalculation(item, calculation),
        )
      )
        store.changeKept('recent', () => ok({ items: withCalculation(state, calculation, at) }));
    }
  }

  function keep(calculation: Calculation | null, typed: boolean) {
    if (!calculation) return;
    waiting.push({ calculation, typed, at: new Date().toISOString() });
    void store.want('recent').then(file);
  }

  function keepTyped(state: AppState, tab = state.entry?.field.tab) {
    if (tab) keep(calculationIn(withDraft(state), tab), true);
  }

  const stop = store.state.subscribe((now, before) => {
    if (now.trouble.recent !== before.trouble.recent) {
      // Recent is unlocked together with a new value only when it is cleared.
      if (now.recent !== before.recent) waiting.length = 0;
      queueMicrotask(file);
    }
    if (!before.loaded || (now.entry && now.entry.field === before.entry?.field)) return;
    if (before.entry?.field.tab && finishedTyping(now, before))
      return keepTyped(now, before.entry.field.tab);
    if (now.entry) return;

    for (const tab of CALCULATOR_NAMES) {
      const touched =
        now[tab] !== before[tab] ? now[tab] : now.pipe !== before.pipe && tab === onScreen(now);
      const calculation = touched ? calculationIn(now, tab) : null;
      if (calculation && !isSameCalculation(calculation, calculationIn(before, tab)))
        keep(calculation, false);
    }
  });

  return {
    stop,
    /** For when the app goes out of sight with the keypad still up. */
    keepOpenEntry: () => keepTyped(store.state.getState()),
  };
}
