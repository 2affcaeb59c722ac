import { useEffect, useState } from 'react';

import { useAppState, useAppStore } from '../contexts/StoreContext';
import { ok } from '../services/calc';
import {
  groupByPipe,
  holdPlans,
  layOut,
  planInSteps,
  requestFor,
  type GroupPlan,
  type PlanRequest,
  type StickPlan,
} from '../services/cutlist';

/** Planning gives way after half a frame. Its greedy start is one step, and can run longer. */
const SLICE_MS = 8;

function* planAll(requests: PlanRequest[]) {
  const plans: StickPlan[] = [];
  for (const request of requests) plans.push(yield* planInSteps(request));
  return plans;
}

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

/** Each pipe's stick plan, or null while they are being worked out. Once given, ticks leave them as they are. */
export function useStickPlans(): GroupPlan[] | null {
  const list = useAppState((state) => state.cutlist);
  const groups = groupByPipe(list);
  // As text, the question is equal after a tick or a rename, and is not planned again.
  const question = JSON.stringify(groups.map(requestFor));
  const [answer, setAnswer] = useState<{ question: string; plans: StickPlan[] }>();

  useEffect(
    () =>
      runInSlices(planAll(JSON.parse(question) as PlanRequest[]), (plans) =>
        setAnswer({ question, plans }),
      ),
    [question],
  );

  const store = useAppStore();
  const ready = answer?.question === question;
  useEffect(() => {
    if (ready) store.changeKept('cutlist', (current) => ok(holdPlans(current)));
  }, [ready, list, store]);

  if (!ready) return null;
  return groups.flatMap((group, i) => (answer.plans[i] ? layOut(group, answer.plans[i]) : []));
}
