import { useKeypad } from '../contexts/KeypadContext';
import { answerOf, MAX_INCHES } from '../services/calc';
import { solveOffset, type OffsetTab } from '../services/solvers';
import { useCalculator, useCalculatorState } from './useCalculator';

/** Carries an offset's unrounded travel to the Cut tab, and notices when its source moves on. */
export function useTravelLink(source: OffsetTab) {
  const keypad = useKeypad();
  const { state, edit } = useCalculator('cut');
  const job = answerOf(solveOffset(useCalculatorState(source)));
  const travel = job && job.travel <= MAX_INCHES ? job.travel : null;
  return {
    travel,
    stale: state.travelFrom === source && travel !== state.inputs.travel,
    carry() {
      keypad.settle('travel');
      edit({
        inputs: { travel },
        travelFrom: source,
        feet: state.feet.filter((id) => id !== 'travel'),
      });
    },
  };
}
