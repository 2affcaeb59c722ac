import flanges from './data/flanges.json';
import type { Rating } from './joints';

/**
 * A raised-face flange and its bolting, in inches (ASME B16.5). A stud's length is thread to thread,
 * for two flanges and one gasket, and the wrench fits a heavy hex nut.
 */
export type Flange = (typeof flanges)[number];

export const flangeOf = (size: string, rating: Rating): Flange | undefined =>
  flanges.find((flange) => flange.size === size && flange.rating === rating);

/**
 * When each stud is tightened, going clockwise round the flange. They go in crosses of four, each
 * cross well round from the one before. Eight studs give 1, 5, 3, 7, 2, 6, 4, 8.
 */
export function tighteningOrder(studs: number): number[] {
  const crosses = studs / 4;
  const half = Math.ceil(crosses / 2);
  return Array.from({ length: studs }, (_, hole) => {
    const start = hole % crosses;
    const cross = start < half ? 2 * start : 2 * (start - half) + 1;
    return 4 * cross + ([1, 3, 2, 4][Math.floor(hole / crosses)] ?? 0);
  });
}
