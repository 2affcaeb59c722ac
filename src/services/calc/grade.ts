import { fixed, mixedNumber, trimmed } from './format';
import { incomplete, invalid, ok, type Result } from './result';
import { degrees, HAIR, isWhole, MAX_INCHES } from './units';

export const GRADE_UNITS = ['inPerFt', 'percent', 'ratio'] as const;
export type GradeUnit = (typeof GRADE_UNITS)[number];

/** 100%, in inches per foot. */
export const MAX_GRADE = 12;

/** A grade flatter than 1 in this many reads "Level". */
export const MAX_RATIO = 1_000_000;

/** A sloped line. `run` is horizontal; it and `drop` are in inches. */
export interface Slope {
  run: number;
  drop: number;
  inPerFt: number;
}

export const toPercent = (inPerFt: number) => (inPerFt / 12) * 100;
export const fromPercent = (percent: number) => (percent / 100) * 12;

/** Turns inches per foot into the N of 1:N, and back. */
export const flipRatio = (value: number) => 12 / value;

const NO_RUN = invalid('Enter a run greater than 0');

/** drop = run ÷ 12 × in/ft. 20' at 1/4 in/ft drops 5″. */
export function findDrop(run: number | null, inPerFt: number | null): Result<Slope> {
  if (run === 0) return NO_RUN;
  if (run === null || inPerFt === null) return incomplete;
  return ok({ run, drop: (run / 12) * inPerFt, inPerFt });
}

/** in/ft = drop ÷ (run ÷ 12). 1-1/4″ in 120″ is 1/8 in/ft. */
export function findGrade(run: number | null, drop: number | null): Result<Slope> {
  if (run === 0) return NO_RUN;
  if (run === null || drop === null) return incomplete;
  if (drop / run > 1 + HAIR)
    return invalid('Drop is more than the run. Grade must be at most 100%');
  return ok({ run, drop, inPerFt: drop / (run / 12) });
}

/** run = drop ÷ in/ft × 12. A 21″ drop at 1/4 in/ft takes 84'. */
export function findRun(drop: number | null, inPerFt: number | null): Result<Slope> {
  if (inPerFt === 0) return invalid('Enter a grade greater than 0: a level line never drops');
  if (drop === null || inPerFt === null) return incomplete;
  const run = (drop / inPerFt) * 12;
  if (run > MAX_INCHES * 100) return invalid('Grade is too flat to reach that drop');
  return ok({ run, drop, inPerFt });
}

/** Inches per foot are a fraction only when they are one exactly: `1/8 in/ft`, `0.100 in/ft`. */
export function formatGrade(inPerFt: number, unit: GradeUnit): string {
  if (unit === 'percent') return `${fixed(toPercent(inPerFt), 2)}%`;
  if (unit === 'ratio') {
    const oneIn = flipRatio(inPerFt);
    return oneIn > MAX_RATIO + 1 ? 'Level' : `1:${trimmed(oneIn, oneIn < 10 ? 2 : 1)}`;
  }
  return `${isWhole(inPerFt * 16) ? mixedNumber(Math.round(inPerFt * 16)) : fixed(inPerFt, 3)} in/ft`;
}

/** A grade in both usual units, led by 1:N where that is the chosen one. */
export const describeGrade = (inPerFt: number, unit: GradeUnit) =>
  (unit === 'ratio'
    ? (['ratio', 'percent', 'inPerFt'] as const)
    : (['inPerFt', 'percent'] as const)
  )
    .map((shown) => formatGrade(inPerFt, shown))
    .join(' · ');

/** atan(rise / run). 1/4 in/ft is 1.19°. */
export const formatSlopeAngle = (inPerFt: number) =>
  `${trimmed(degrees(Math.atan(inPerFt / 12)), 2)}°`;
