import { HAIR } from '../calc';
import { tableTakeout } from './fittings';
import type { FittingCode } from './kinds';
import { timesSize } from './sizes';

interface TakeoutRule {
  elbow: FittingCode;
  factor: number;
  note: string;
}

/** The trade's rules of thumb. They are taught in Reference and never used for a cut. */
export const TAKEOUT_RULES: TakeoutRule[] = [
  { elbow: 'LR90', factor: 1.5, note: 'Long-radius 90: 1-1/2 × the nominal size' },
  { elbow: 'SR90', factor: 1, note: 'Short-radius 90: 1 × the nominal size' },
  { elbow: 'LR45', factor: 0.625, note: 'Long-radius 45: 5/8 × the nominal size' },
];

/** A rule beside the real elbow, or null where no such elbow is listed. */
export function checkRule({ elbow, factor }: TakeoutRule, size: string) {
  const table = tableTakeout({ family: 'butt-weld', size }, elbow);
  const rule = timesSize(factor, size);
  return table === null ? null : { table, rule, differs: Math.abs(table - rule) > HAIR };
}
