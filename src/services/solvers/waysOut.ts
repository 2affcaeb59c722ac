import { answerOf, backToBackAngle, cutLength, offsetAtAngle, STOCK_ANGLES } from '../calc';
import { FAMILY, ninetyOf, offsetEnd, type MyFitting, type PipeSetup } from '../catalog';

/** What does fit a tight offset: the steepest stock angle, with its cut, and two cut elbows back to back. */
export function waysOut(offset: number, pipe: PipeSetup, saved: MyFitting[]) {
  const steepest = STOCK_ANGLES.flatMap((angleDeg) => {
    const end = offsetEnd(pipe, angleDeg, saved);
    const cut = answerOf(
      cutLength(answerOf(offsetAtAngle(offset, angleDeg))?.travel ?? null, end, end),
    );
    return cut ? { angleDeg, length: cut.length } : [];
  }).at(-1);
  const ninety = FAMILY[pipe.family].joint === 'butt-weld' ? ninetyOf(pipe) : null;
  return {
    ...steepest,
    backToBack: ninety && backToBackAngle(offset, ninety.takeout, pipe.rootGap),
  };
}

export type WaysOut = ReturnType<typeof waysOut>;
