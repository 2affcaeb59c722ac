import { StyleSheet } from 'react-native';

import { useAppStates } from '../../contexts/StoreContext';
import {
  answerOf,
  formatAngle,
  formatLength,
  nearestStockAngle,
  offsetAtAngle,
} from '../../services/calc';
import type { OffsetCalculator } from '../../services/calculators';
import { Button } from '../controls/Button';

interface Props {
  offset: OffsetCalculator;
  onUse(angleDeg: number): void;
}

/** For an angle worked from the run: the nearest stock fitting, and the run that it would need. */
export function StockAngleButton({ offset, onUse }: Props) {
  const { angleDeg, run } = useAppStates((state) => {
    const { job } = offset.worked(state);
    const stock = job && answerOf(offsetAtAngle(job.offset, nearestStockAngle(job.angleDeg)));
    return { angleDeg: stock?.angleDeg, run: stock && formatLength(stock.run, state.settings) };
  });
  return (
    <Button
      testID="use-stock"
      variant="tag"
      label={angleDeg ? `Use ${formatAngle(angleDeg)}\nrun ${run}` : 'Nearest\nstock angle'}
      hint="The nearest stock angle"
      disabled={!angleDeg}
      onPress={() => angleDeg && onUse(angleDeg)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 96, paddingHorizontal: 4 } });
