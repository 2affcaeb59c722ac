import {
  findDrop,
  findGrade,
  findRun,
  type Display,
  type GradeUnit,
  type Result,
  type Slope,
} from '../calc';
import type { CalculatorStates } from '../records';

type GradeState = CalculatorStates['grade'];

export function solveGrade({ gradeMode, inputs: { run, grade, drop } }: GradeState): Result<Slope> {
  if (gradeMode === 'grade') return findGrade(run, drop);
  return gradeMode === 'run' ? findRun(drop, grade) : findDrop(run, grade);
}

/** Until the user picks a unit, it is the one that goes with their lengths. */
export const gradeUnitOf = ({ gradeUnit }: GradeState, { lengths }: Display): GradeUnit =>
  gradeUnit ?? (lengths === 'mm' ? 'ratio' : 'inPerFt');

export type GradeMode = NonNullable<GradeState['gradeMode']>;
