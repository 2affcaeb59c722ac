import { useCalculator } from '../../hooks/useCalculator';
import { useOffset } from '../../hooks/useOffset';
import { drawRolling } from '../../services/drawing';
import { OffsetLayout } from '../calculator/OffsetLayout';

export function RollingScreen() {
  const { state, field, display } = useCalculator('rolling');
  const offset = useOffset(state);
  const { job } = offset;
  const { set, roll } = state.inputs;
  return (
    <OffsetLayout
      tab="rolling"
      offset={offset}
      fields={[field('set', 'Set / Rise'), field('roll', 'Roll')]}
      firstCard={{
        name: 'trueOffset',
        label: 'True Offset',
        letter: 'O',
        tone: 'offset',
        inches: job?.offset,
      }}
      draw={drawRolling(
        job && set !== null && roll !== null ? { ...job, set, roll } : null,
        display,
      )}
    />
  );
}
