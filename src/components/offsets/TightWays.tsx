import { useAppStates } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { formatAngle, formatLength } from '../../services/calc';
import type { WaysOut } from '../../services/solvers';
import type { Select } from '../../services/store';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';

interface Props {
  ways: Select<WaysOut | undefined>;
  onAngle(angleDeg: number): void;
  onElbows?(): void;
}

/** Under an offset that is too tight, what would fit. */
export function TightWays({ ways, onAngle, onElbows }: Props) {
  const display = useDisplay();
  const { angleDeg, length = 0, backToBack } = useAppStates(ways) ?? {};
  if (!angleDeg && !backToBack) return null;
  return (
    <Row testID="tight-ways">
      {angleDeg ? (
        <Button
          grow
          testID="use-steepest"
          variant="tag"
          label={`Use ${formatAngle(angleDeg)}\ncut ${formatLength(length, display)}`}
          onPress={() => onAngle(angleDeg)}
        />
      ) : null}
      {backToBack ? (
        <Button
          grow
          testID="back-to-back"
          variant="tag"
          label={`Mark two ${formatAngle(backToBack)} elbows\nto weld back to back`}
          onPress={() => onElbows?.()}
        />
      ) : null}
    </Row>
  );
}
