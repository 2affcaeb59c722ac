import { StyleSheet } from 'react-native';

import { useKeypad } from '../../contexts/KeypadContext';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { flipRatio, formatGrade, HAIR, mixedNumber, type GradeUnit } from '../../services/calc';
import { GRADE } from '../../services/calculators';
import { Choices, type Choice } from '../controls/Choices';
import { Row } from '../controls/Row';

const PRESETS = {
  inPerFt: [2, 4, 8].map((sixteenths) => ({
    value: sixteenths / 16,
    text: mixedNumber(sixteenths),
  })),
  ratio: [40, 60, 80, 100].map((oneIn) => ({ value: flipRatio(oneIn), text: `1:${oneIn}` })),
};

const UNITS: Choice<GradeUnit>[] = [
  { value: 'inPerFt', text: 'in/ft', testID: 'unit-inPerFt' },
  { value: 'percent', text: '%', label: 'Percent', testID: 'unit-percent' },
  { value: 'ratio', text: '1:N', testID: 'unit-ratio' },
];

/** The usual drain grades, and the unit that a grade is typed in. */
export function GradeChips() {
  const store = useAppStore();
  const keypad = useKeypad();
  const unit = useAppState((state) => GRADE.worked(state).unit);
  const presetUnit = useDisplay().lengths === 'mm' ? 'ratio' : 'inPerFt';
  const presets = PRESETS[presetUnit].map((preset) => ({
    ...preset,
    label: formatGrade(preset.value, presetUnit),
    testID: `preset-${preset.text}`,
  }));
  const current = useAppState((state) => {
    const grade = GRADE.grade.read(state);
    return PRESETS[presetUnit].find(({ value }) => grade && Math.abs(value - grade.value) < HAIR);
  });
  const applyPreset = (grade: number) => {
    keypad.dropDraft(GRADE.grade.id);
    store.edit('grade', { inputs: { grade }, gradeUnit: presetUnit });
  };
  return (
    <Row wrap>
      <Choices
        label="Grade presets"
        choices={presets}
        value={unit === presetUnit ? current?.value : null}
        onChange={applyPreset}
        style={styles.share}
      />
      <Choices
        look="segments"
        label="Grade unit"
        choices={UNITS}
        value={unit}
        onChange={(gradeUnit) => store.edit('grade', { gradeUnit })}
        style={styles.share}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
