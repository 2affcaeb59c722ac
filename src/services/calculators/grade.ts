import {
  andThen,
  answerOf,
  describeGrade,
  formatLength,
  GRADE_SCALES,
  HAIR,
  hangerRows,
  reasonOf,
  remembered,
} from '../calc';
import { gradeUnitOf, solveGrade, type GradeMode } from '../solvers';
import { calculatorOf, live, type AppState, type Field } from '../store';
import { inputField } from './inputField';

const worked = remembered((state: AppState) => {
  const record = calculatorOf(state, 'grade');
  const mode = record.gradeMode ?? 'drop';
  const result = live(state, solveGrade(record));
  return {
    mode,
    unit: gradeUnitOf(record, state.settings),
    slope: answerOf(result),
    error: reasonOf(result),
    culprit: mode === 'run' ? 'grade' : record.inputs.run === 0 ? 'run' : 'drop',
  };
});

const onGradeTab = (input: GradeMode) => ({
  round: (state: AppState) => fields[worked(state).mode],
  error: (state: AppState) => (worked(state).culprit === input ? worked(state).error : undefined),
});

const run = inputField('grade', 'run', 'Run', onGradeTab('run'));
const drop = inputField('grade', 'drop', 'Drop', { ...onGradeTab('drop'), kind: 'distance' });
const grade = inputField('grade', 'grade', 'Grade', {
  ...onGradeTab('grade'),
  scale: (state) => GRADE_SCALES[gradeUnitOf(calculatorOf(state, 'grade'), state.settings)],
});

/** By what is to be found. */
const fields: Record<GradeMode, Field[]> = {
  drop: [run, grade],
  grade: [run, drop],
  run: [drop, grade],
};

function announcement(state: AppState) {
  const { slope, mode, unit } = worked(state);
  return (
    slope &&
    `The ${mode} is ${mode === 'grade' ? describeGrade(slope.inPerFt, unit) : formatLength(slope[mode], state.settings)}`
  );
}

export const GRADE = { fields, grade, worked, announcement };

const workedHangers = remembered((state: AppState) => {
  const record = calculatorOf(state, 'grade');
  const graded = solveGrade(record);
  const slope = answerOf(graded);
  const result = live(
    state,
    andThen(graded, (line) => hangerRows(line, record.inputs.spacing)),
  );
  const start = startHeight.read(state);
  const tooLow =
    slope && start && start.value < slope.drop - HAIR
      ? `Start height is less than the ${formatLength(slope.drop, state.settings)} that the pipe drops`
      : undefined;
  const rows = tooLow ? null : answerOf(result);
  return { slope, table: rows && { rows, start }, spacingError: reasonOf(result), tooLow };
});

const spacing: Field = inputField('grade', 'spacing', 'Spacing', {
  round: () => HANGERS.fields,
  error: (state) => workedHangers(state).spacingError,
});
const startHeight: Field = inputField('grade', 'startHeight', 'Start height', {
  round: () => HANGERS.fields,
  optional: true,
  error: (state) => workedHangers(state).tooLow,
});

/** The hanger table for the slope that the Grade tab shows. */
export const HANGERS = { fields: [spacing, startHeight], worked: workedHangers };
