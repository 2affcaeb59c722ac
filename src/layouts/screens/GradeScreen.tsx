import { Choices, type Choice } from '../../components/controls/Choices';
import { RowButton } from '../../components/controls/RowButton';
import { GradeCards } from '../../components/grade/GradeCards';
import { GradeChips } from '../../components/grade/GradeChips';
import { useAppState } from '../../contexts/StoreContext';
import { useCalculator } from '../../hooks/useCalculator';
import { GRADE, HANGERS } from '../../services/calculators';
import { drawGrade } from '../../services/drawing';
import type { GradeMode } from '../../services/solvers';
import type { AppState } from '../../services/store';
import { CalculatorLayout } from '../calculator/CalculatorLayout';
import { useOpenPage } from '../navigation/routes';

const MODES: Choice<GradeMode>[] = (['drop', 'grade', 'run'] as const).map((value) => ({
  value,
  text: `Find ${value}`,
  testID: `mode-${value}`,
}));

export function drawSlope(state: AppState) {
  const { slope, unit } = GRADE.worked(state);
  return drawGrade(slope, unit, state.settings, HANGERS.worked(state).table?.rows);
}

function HangersButton() {
  const openPage = useOpenPage();
  const ready = useAppState((state) => GRADE.worked(state).slope !== null);
  return (
    <RowButton
      testID="open-hangers"
      icon="forward"
      title="Hangers"
      detail={ready ? 'Drop or height at each one' : 'Fill in both fields first'}
      disabled={!ready}
      onPress={() => openPage('hangers')}
    />
  );
}

export function GradeScreen() {
  const { choices, edit } = useCalculator('grade', 'gradeMode');
  const mode = choices.gradeMode ?? 'drop';
  const chips = { key: 'chips', node: <GradeChips /> };

  return (
    <CalculatorLayout
      tab="grade"
      cardCount={mode === 'grade' ? 3 : 1}
      cards={<GradeCards mode={mode} />}
      announcement={GRADE.announcement}
      draw={drawSlope}
      rows={[
        { key: 'hangers', node: <HangersButton /> },
        { key: 'fields', fields: GRADE.fields[mode] },
        ...(mode === 'grade' ? [] : [chips]),
      ]}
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
