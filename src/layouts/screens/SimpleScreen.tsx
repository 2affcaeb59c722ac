import { useCalculator } from '../../hooks/useCalculator';
import { useOffset } from '../../hooks/useOffset';
import { formatLength, rackAdvance, type Display } from '../../services/calc';
import { drawRack, drawSimple } from '../../services/drawing';
import { OffsetLayout } from '../calculator/OffsetLayout';

function describeRack(advance: number, display: Display) {
  const [second, third, fourth] = [1, 2, 3].map((steps) => formatLength(advance * steps, display));
  return `The second line starts ${second} further along, the third ${third}, the fourth ${fourth}`;
}

export function SimpleScreen() {
  const { state, field, display } = useCalculator('simple');
  const offset = useOffset(state);
  const { job } = offset;
  const { spread } = state.inputs;
  const advance = job && spread ? rackAdvance(spread, job.angleDeg) : undefined;
  return (
    <OffsetLayout
      tab="simple"
      offset={offset}
      fields={[
        field('offset', 'Offset'),
        { ...field('spread', 'Spread (optional)'), placeholder: 'Center to center' },
      ]}
      lastCard={
        spread
          ? { name: 'advance', label: 'Next Line', letter: 'N', tone: 'offset', inches: advance }
          : undefined
      }
      note={advance === undefined ? undefined : describeRack(advance, display)}
      draw={job && spread ? drawRack(job, spread, display) : drawSimple(job, display)}
    />
  );
}
