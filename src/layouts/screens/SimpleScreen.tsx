import { useAppState } from '../../contexts/StoreContext';
import { formatLength } from '../../services/calc';
import { advanceOf, SIMPLE } from '../../services/calculators';
import { drawRack, drawSimple } from '../../services/drawing';
import { calculatorOf, type AppState } from '../../services/store';
import { OffsetLayout } from '../calculator/OffsetLayout';

const spreadOf = (state: AppState) => calculatorOf(state, 'simple').inputs.spread;

function describeRack(state: AppState) {
  const advance = advanceOf(state);
  if (advance === undefined) return '';
  const [second, third, fourth] = [1, 2, 3].map((steps) =>
    formatLength(advance * steps, state.settings),
  );
  return `The second line starts ${second} further along, the third ${third}, the fourth ${fourth}`;
}

function draw(state: AppState) {
  const { job, fitUp } = SIMPLE.worked(state);
  const spread = spreadOf(state);
  return job && spread
    ? drawRack(
        job,
        [0, 1, 2].map((n) => ({ across: n * spread, od: 1 })),
        fitUp,
        state.settings,
      )
    : drawSimple(job, fitUp, state.settings.simpleTurn, state.settings);
}

export function SimpleScreen() {
  const isRack = useAppState((state) => Boolean(spreadOf(state)));
  return (
    <OffsetLayout
      offset={SIMPLE}
      lastCard={
        isRack
          ? { name: 'advance', label: 'Next Line', letter: 'N', tone: 'offset', inches: advanceOf }
          : undefined
      }
      note={describeRack}
      draw={draw}
    />
  );
}
