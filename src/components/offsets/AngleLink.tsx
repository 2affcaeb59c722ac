import { useAppState } from '../../contexts/StoreContext';
import { useElbowAngle } from '../../hooks/useElbowAngle';
import { formatAngle } from '../../services/calc';
import { angleFor, movedOn, TITLE } from '../../services/calculators';
import { Remedy } from '../content/Remedy';

/** Says when the offset that an elbow was marked for has moved on, or has been given another pipe or 90. */
export function AngleLink() {
  const carry = useElbowAngle();
  const source = useAppState(movedOn);
  const angleDeg = useAppState((state) => source && angleFor(state, source));
  return (
    source && (
      <Remedy
        testID="update-angle"
        reason={`${TITLE[source.tab]} ${angleDeg ? `now needs ${formatAngle(angleDeg)}` : 'no longer needs this angle'}`}
        action={angleDeg ? 'Update' : 'Keep it'}
        onPress={() => carry(source)}
      />
    )
  );
}
