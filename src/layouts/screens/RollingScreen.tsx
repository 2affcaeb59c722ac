import { ROLLING } from '../../services/calculators';
import { drawRolling } from '../../services/drawing';
import { calculatorOf, type AppState } from '../../services/store';
import { OffsetLayout } from '../calculator/OffsetLayout';

function draw(state: AppState) {
  const { job, fitUp } = ROLLING.worked(state);
  const { set, roll } = calculatorOf(state, 'rolling').inputs;
  return drawRolling(
    job && set !== null && roll !== null ? { ...job, set, roll } : null,
    fitUp,
    state.settings.rollingTurn,
    state.settings,
  );
}

export function RollingScreen() {
  return (
    <OffsetLayout
      offset={ROLLING}
      firstCard={{
        name: 'trueOffset',
        label: 'True Offset',
        letter: 'O',
        tone: 'offset',
        inches: (state) => ROLLING.worked(state).job?.offset,
      }}
      draw={draw}
    />
  );
}
