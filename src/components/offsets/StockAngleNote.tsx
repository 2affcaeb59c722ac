import { useDisplay } from '../../hooks/useDisplay';
import {
  answerOf,
  formatAngle,
  formatLength,
  nearestStockAngle,
  offsetAtAngle,
  type Offset,
} from '../../services/calc';
import { Button } from '../controls/Button';
import { Note } from '../results/Note';

/** For an angle worked from the run: the nearest stock fitting, and the run that it would need. */
export function StockAngleNote({ job, onUse }: { job: Offset; onUse(angleDeg: number): void }) {
  const display = useDisplay();
  const stock = answerOf(offsetAtAngle(job.offset, nearestStockAngle(job.angleDeg)));
  if (!stock) return null;
  const angle = formatAngle(stock.angleDeg);
  return (
    <Note
      testID="nearest-stock"
      text={`Nearest stock angle: ${angle}, with a run of ${formatLength(stock.run, display)}`}
    >
      <Button testID="use-stock" label={`Use ${angle}`} onPress={() => onUse(stock.angleDeg)} />
    </Note>
  );
}
