import {
  fixed,
  formatGrade,
  formatSlopeAngle,
  toPercent,
  type GradeUnit,
} from '../../services/calc';
import { GRADE } from '../../services/calculators';
import type { GradeMode } from '../../services/solvers';
import type { AppState } from '../../services/store';
import { LengthCard } from '../results/LengthCard';
import { ResultCard } from '../results/ResultCard';

const drop = (state: AppState) => GRADE.worked(state).slope?.drop;
const run = (state: AppState) => GRADE.worked(state).slope?.run;

type Write = (inPerFt: number) => string;

const gradeIn = (unit: GradeUnit, decimal: Write, other?: Write) => (state: AppState) => {
  const { slope } = GRADE.worked(state);
  return (
    slope && {
      main: formatGrade(slope.inPerFt, unit),
      decimal: decimal(slope.inPerFt),
      other: other?.(slope.inPerFt),
    }
  );
};

const inPerFt = gradeIn('inPerFt', (grade) => `${fixed(grade, 3)} in/ft`);
const percent = gradeIn('percent', (grade) => `${fixed(toPercent(grade), 3)}%`, formatSlopeAngle);
const ratio = gradeIn('ratio', (grade) => `${fixed(toPercent(grade) * 10, 1)} mm/m`);

export function GradeCards({ mode }: { mode: GradeMode }) {
  if (mode === 'drop')
    return <LengthCard name="drop" label="Drop" letter="D" tone="offset" inches={drop} />;
  if (mode === 'run')
    return <LengthCard name="run" label="Run" letter="R" tone="run" inches={run} />;
  return (
    <>
      <ResultCard name="gradeInPerFt" label="Grade (in/ft)" tone="ink" shown={inPerFt} />
      <ResultCard name="gradePercent" label="Grade (%)" tone="ink" shown={percent} />
      <ResultCard name="gradeRatio" label="Grade (1:N)" tone="ink" shown={ratio} />
    </>
  );
}
