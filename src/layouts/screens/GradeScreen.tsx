import { Choices, type Choice } from '../../components/controls/Choices';
import { RowButton } from '../../components/controls/RowButton';
import { GradeCards } from '../../components/grade/GradeCards';
import { GradeChips } from '../../components/grade/GradeChips';
import { useKeypad } from '../../contexts/KeypadContext';
import { useCalculator, useLive } from '../../hooks/useCalculator';
import {
  answerOf,
  describeGrade,
  formatLength,
  GRADE_SCALES,
  reasonOf,
  type GradeUnit,
} from '../../services/calc';
import { drawGrade } from '../../services/drawing';
import { gradeUnitOf, solveGrade, type GradeMode } from '../../services/solvers';
import { CalculatorLayout, type ControlRow } from '../calculator/CalculatorLayout';
import { useOpenPage } from '../navigation/routes';

const MODES: Choice<GradeMode>[] = (['drop', 'grade', 'run'] as const).map((value) => ({
  value,
  text: `Find ${value}`,
  testID: `mode-${value}`,
}));

export function GradeScreen() {
  const openPage = useOpenPage();
  const keypad = useKeypad();
  const { state, edit, field, display } = useCalculator('grade');
  const mode = state.gradeMode ?? 'drop';
  const unit = gradeUnitOf(state, display);
  const result = useLive(solveGrade(state));
  const slope = answerOf(result);

  const culprit = mode === 'run' ? 'grade' : state.inputs.run === 0 ? 'run' : 'drop';
  const run = field('run', 'Run');
  const drop = field('drop', 'Drop');
  const grade = { ...field('grade', 'Grade'), scale: GRADE_SCALES[unit] };
  const fields = { drop: [run, grade], grade: [run, drop], run: [drop, grade] }[mode].map(
    (input) => (input.id === culprit ? { ...input, error: reasonOf(result) } : input),
  );

  const applyPreset = (inPerFt: number, gradeUnit: GradeUnit) => {
    keypad.settle('grade');
    edit({ inputs: { grade: inPerFt }, gradeUnit });
  };
  const hangers: ControlRow = {
    key: 'hangers',
    node: (
      <RowButton
        testID="open-hangers"
        icon="forward"
        title="Hangers"
        detail={slope ? 'Drop or height at each one' : 'Fill in both fields first'}
        disabled={!slope}
        onPress={() => openPage('hangers')}
      />
    ),
  };
  const chips: ControlRow = {
    key: 'chips',
    lines: display.lengths === 'mm' ? 2 : 1,
    node: (
      <GradeChips
        inPerFt={state.inputs.grade}
        unit={unit}
        onPreset={applyPreset}
        onUnit={(gradeUnit) => edit({ gradeUnit })}
      />
    ),
  };

  return (
    <CalculatorLayout
      tab="grade"
      title="Grade"
      cardCount={mode === 'grade' ? 3 : 1}
      cards={<GradeCards mode={mode} slope={slope} />}
      announcement={
        slope &&
        `The ${mode} is ${mode === 'grade' ? describeGrade(slope.inPerFt, unit) : formatLength(slope[mode], display)}`
      }
      draw={drawGrade(slope, unit, display)}
      rows={[hangers, { key: 'fields', fields }, ...(mode === 'grade' ? [] : [chips])]}
      modes={
        <Choices
          look="segments"
          label="What to find"
          choices={MODES}
          value={mode}
          onChange={(gradeMode) => edit({ gradeMode })}
        />
      }
    />
  );
}
