import { useEffect } from 'react';

import { useAppState, useAppStore } from '../contexts/StoreContext';
import { ok } from '../services/calc';
import { needsPlanning, planGroup, withPlan, type PipeGroup } from '../services/cutlist';
import { changeList, groupsOf, openListName } from '../services/store';

/** Planning gives way after half a frame. */
const SLICE_MS = 8;

function runInSlices<T>(steps: Generator<void, T>, onDone: (value: T) => void) {
  let timer = setTimeout(function slice() {
    const until = Date.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < until) step = steps.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice, 0);
  }, 0);
  return () => clearTimeout(timer);
}

/** The open list's pipes with their plans, or null while those that changed are planned again. */
export function useStickPlans(): PipeGroup[] | null {
  const store = useAppStore();
  const groups = useAppState(groupsOf);
  const changed = groups.find(needsPlanning);

  useEffect(() => {
    if (!changed) return;
    return runInSlices(planGroup(changed), (plan) => {
      if (groupsOf(store.shown()).includes(changed))
        changeList(store, openListName(store.shown()), (list) =>
          ok(withPlan(list, changed.key, () => plan)),
        );
    });
  }, [changed, store]);

  return changed ? null : groups;
}
