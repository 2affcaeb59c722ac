import { useAppStore } from '../contexts/StoreContext';
import { angleFor, type AngleSource } from '../services/calculators';
import { exactAngle } from '../services/solvers';

/** Carries an offset's unrounded angle to Elbow. */
export function useElbowAngle() {
  const store = useAppStore();
  return (angleFrom: AngleSource) => {
    const angleDeg = angleFor(store.shown(), angleFrom);
    store.edit('elbow', angleDeg ? { ...exactAngle(angleDeg), angleFrom } : { angleFrom: null });
  };
}
