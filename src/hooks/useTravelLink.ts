import { useKeypad } from '../contexts/KeypadContext';
import { useAppStates, useAppStore } from '../contexts/StoreContext';
import { answerOf, MAX_INCHES } from '../services/calc';
import { CUT } from '../services/calculators';
import { solveOffset, type OffsetTab } from '../services/solvers';
import { calculatorOf } from '../services/store';

/** Carries an offset's unrounded travel to the Cut tab, and notices when its source moves on. */
export function useTravelLink(source: OffsetTab) {
  const keypad = useKeypad();
  const store = useAppStore();
  const { travel, stale } = useAppStates((state) => {
    const job = answerOf(solveOffset(calculatorOf(state, source)));
    const offered = job && job.travel <= MAX_INCHES ? job.travel : null;
    const { travelFrom, inputs } = calculatorOf(state, 'cut');
    return { travel: offered, stale: travelFrom === source && offered !== inputs.travel };
  });
  return {
    travel,
    stale,
    carry() {
      keypad.dropDraft(CUT.travel.id);
      store.edit('cut', {
        inputs: { travel },
        travelFrom: source,
        feet: calculatorOf(store.state.getState(), 'cut').feet.filter((id) => id !== 'travel'),
      });
    },
  };
}
