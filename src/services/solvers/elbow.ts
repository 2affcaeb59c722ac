import { andThen, cutElbow, incomplete, invalid, ok, type ElbowCut, type Result } from '../calc';
import { ninetyOf, steelPipe, type PipeSetup } from '../catalog';
import { chosenAngle, type AngleChoice } from './angleChoice';

export function solveElbow(angle: AngleChoice, pipe: PipeSetup | null): Result<ElbowCut> {
  if (!pipe) return incomplete;
  const ninety = pipe.family === 'butt-weld' && ninetyOf(pipe);
  if (!ninety) return invalid('Only butt-weld elbows can be cut. Choose butt-weld pipe');
  const { od } = steelPipe(pipe.size);
  return andThen(chosenAngle(angle), (angleDeg) =>
    ok(cutElbow({ radius: ninety.takeout, od, angleDeg })),
  );
}
