import { useAppState } from '../../contexts/StoreContext';
import { FITTING_ANGLES, formatAngle } from '../../services/calc';
import { workedLeg } from '../../services/calculators';
import { Choices } from '../controls/Choices';

const ANGLES = FITTING_ANGLES.map((value) => ({
  value,
  text: formatAngle(value),
  testID: `angle-${value}`,
}));
const WIDE = { flexGrow: 1, flexShrink: 1 };

/** The stock angle that gives a sideways leg its run. At 90° it has none. */
export function RunAngles({ id, onChange }: { id: number; onChange(angleDeg?: number): void }) {
  const angleDeg = useAppState((state) => workedLeg(state, id)?.route.leg.angleDeg ?? 90);
  return (
    <Choices
      label="Angle from the leg before"
      choices={ANGLES}
      value={angleDeg}
      onChange={(angle) => onChange(angle < 90 ? angle : undefined)}
      style={WIDE}
    />
  );
}
