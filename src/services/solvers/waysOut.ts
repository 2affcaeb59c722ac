import { answerOf, backToBackAngle, cutLength, offsetAtAngle, STOCK_ANGLES } from '../calc';
import { FAMILY, ninetyOf, offsetEnd, type MyFitting, type Part, type PipeSetup } from '../catalog';

/** What does fit a tight offset. */
export interface WaysOut {
  angleDeg?: number;
  /** The cut at that angle, or the shortest of several. */
  length?: number;
  backToBack?: number | null;
}

/** The steepest stock angle at which every one of these pipes makes an offset, with any parts `picked` for its ends. */
export const steepestFit = (
  offset: number,
  pipes: (PipeSetup | null)[],
  saved: MyFitting[],
  picked: (Part | null)[] = [],
): WaysOut | undefined =>
  STOCK_ANGLES.map((angleDeg) => {
    const travel = answerOf(offsetAtAngle(offset, angleDeg))?.travel ?? null;
    const lengths = pipes.map((pipe) => {
      const end = (side: number) => pipe && offsetEnd(pipe, angleDeg, saved, picked[side]);
      return answerOf(cutLength(travel, end(0), end(1)))?.length ?? 0;
    });
    return { angleDeg, length: Math.min(...lengths) };
  })
    .filter(({ length }) => length > 0)
    .at(-1);

/** The angle of two cut elbows that make an offset with no pipe between them. */
export function backToBack(offset: number, pipe: PipeSetup) {
  const ninety = FAMILY[pipe.family].joint === 'butt-weld' ? ninetyOf(pipe) : null;
  return ninety && backToBackAngle(offset, ninety.takeout, pipe.rootGap);
}
