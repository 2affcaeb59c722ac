import { fixed, formatGrade, toPercent, type Slope } from '../../services/calc';
import type { GradeMode } from '../../services/solvers';
import { LengthCard } from '../results/LengthCard';
import { ResultCard } from '../results/ResultCard';

export function GradeCards({ mode, slope }: { mode: GradeMode; slope: Slope | null }) {
  if (mode === 'drop')
    return <LengthCard name="drop" label="Drop" letter="D" tone="offset" inches={slope?.drop} />;
  if (mode === 'run')
    return <LengthCard name="run" label="Run" letter="R" tone="run" inches={slope?.run} />;
  const ratio = slope && formatGrade(slope.inPerFt, 'ratio');
  return (
    <>
      <ResultCard
        name="gradeInPerFt"
        label="Grade (in/ft)"
        tone="ink"
        shown={
          slope && {
            main: formatGrade(slope.inPerFt, 'inPerFt'),
            decimal: `${fixed(slope.inPerFt, 3)} in/ft`,
          }
        }
      />
      <ResultCard
        name="gradePercent"
        label="Grade (%)"
        tone="ink"
        shown={
          slope && {
            main: formatGrade(slope.inPerFt, 'percent'),
            decimal: `${fixed(toPercent(slope.inPerFt), 3)}%`,
          }
        }
      />
      <ResultCard
        name="gradeRatio"
        label="Grade (1:N)"
        tone="ink"
        shown={
          slope && ratio
            ? { main: ratio, decimal: `${fixed(toPercent(slope.inPerFt) * 10, 1)} mm/m` }
            : null
        }
      />
    </>
  );
}
