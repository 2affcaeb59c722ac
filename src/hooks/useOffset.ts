import { useAppState } from '../contexts/StoreContext';
import { answerOf, cutLength, reasonOf } from '../services/calc';
import { offsetEnd } from '../services/catalog';
import { chosenAngle, solveOffset, type OffsetTab } from '../services/solvers';
import type { CalculatorStates } from '../services/store';
import { useLive } from './useCalculator';
import { usePipe } from './usePipe';

/** An offset's triangle, and on the shared pipe its fitting and its cut. */
export function useOffset(state: CalculatorStates[OffsetTab]) {
  const pipe = usePipe();
  const saved = useAppState(({ fittings }) => fittings.items);
  const result = useLive(solveOffset(state));
  const job = answerOf(result);
  const angleDeg =
    state.angleMode === 'run' ? (job?.angleDeg ?? null) : answerOf(chosenAngle(state));
  const end = pipe && angleDeg ? offsetEnd(pipe, angleDeg, saved) : null;
  return {
    job,
    runError: reasonOf(result),
    pipe,
    angleDeg,
    end,
    cut: cutLength(job?.travel ?? null, end, end),
  };
}
