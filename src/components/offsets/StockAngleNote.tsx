import { useAppState } from '../../contexts/StoreContext';
import {
  answerOf,
  formatAngle,
  formatLength,
  nearestStockAngle,
  offsetAtAngle,
} from '../../services/calc';
import type { OffsetCalculator } from '../../services/calculators';
import type { AppState } from '../../services/store';
import { LiveWords } from '../content/LiveText';
import { Button } from '../controls/Button';
import { Note } from '../results/Note';

interface Props {
  offset: OffsetCalculator;
  onUse(angleDeg: number): void;
}

/** For an angle worked from the run: the nearest stock fitting, and the run that it would need. */
export function StockAngleNote({ offset, onUse }: Props) {
  const atStock = (state: AppState) => {
    const { job } = offset.worked(state);
    return job && answerOf(offsetAtAngle(job.offset, nearestStockAngle(job.angleDeg)));
  };
  const angleDeg = useAppState((state) => atStock(state)?.angleDeg);
  if (!angleDeg) return null;
  const angle = formatAngle(angleDeg);
  const words = (state: AppState) =>
    `Nearest stock angle: ${angle}, with a run of ${formatLength(atStock(state)?.run ?? 0, state.settings)}`;
  return (
    <Note testID="nearest-stock" text={<LiveWords text={words} />}>
      <Button testID="use-stock" label={`Use ${angle}`} onPress={() => onUse(angleDeg)} />
    </Note>
  );
}
