import { HAIR } from '../calc';
import { hasCutElbow } from '../catalog';
import type { CalculatorStates } from '../records';
import { calculatorOf, type AppState } from '../store';
import { JUMP } from './jump';
import { ROLLING, SIMPLE } from './offsets';
import { RACK } from './rack';

export type AngleSource = NonNullable<CalculatorStates['elbow']['angleFrom']>;

/** The angle that an offset's elbows are to be cut at, or null while none needs cutting. */
export function angleFor(state: AppState, { tab, backToBack }: AngleSource) {
  const { worked, ways } = { rolling: ROLLING, simple: SIMPLE, rack: RACK, jump: JUMP }[tab];
  if (backToBack) return ways(state)?.backToBack ?? null;
  const { angleDeg, ends } = worked(state);
  return hasCutElbow(ends) ? angleDeg : null;
}

/** Where Elbow's angle came from, if that offset needs another by now. */
export function movedOn(state: AppState) {
  const { angleFrom, angleDeg } = calculatorOf(state, 'elbow');
  return angleFrom && Math.abs((angleFor(state, angleFrom) ?? 0) - angleDeg) > HAIR
    ? angleFrom
    : null;
}
