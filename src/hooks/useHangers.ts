import {
  andThen,
  answerOf,
  countOf,
  formatLength,
  HAIR,
  hangerRows,
  reasonOf,
} from '../services/calc';
import { gradeUnitOf, solveGrade } from '../services/solvers';
import { useAnnounce } from './useAnnounce';
import { useCalculator, useLive } from './useCalculator';

/** The hanger table for the slope that the Grade tab shows. */
export function useHangers() {
  const { state, edit, field, display } = useCalculator('grade');
  const graded = solveGrade(state);
  const slope = answerOf(graded);
  const result = useLive(andThen(graded, (line) => hangerRows(line, state.inputs.spacing)));

  const spacing = { ...field('spacing', 'Spacing'), error: reasonOf(result) };
  const start = field('startHeight', 'Start height');
  const tooLow =
    slope && start.measure && start.measure.value < slope.drop - HAIR
      ? `Start height is less than the ${formatLength(slope.drop, display)} that the pipe drops`
      : undefined;
  const rows = tooLow ? null : answerOf(result);
  useAnnounce(rows && countOf(rows.length - 1, 'hanger'));

  return {
    slope,
    display,
    unit: gradeUnitOf(state, display),
    table: rows && { rows, start: start.measure },
    fields: [spacing, { ...start, placeholder: 'Optional', error: tooLow }],
    reset: () => edit({ inputs: { spacing: null, startHeight: null } }),
  };
}
