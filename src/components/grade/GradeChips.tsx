import { StyleSheet } from 'react-native';

import { useDisplay } from '../../hooks/useDisplay';
import { flipRatio, formatGrade, HAIR, mixedNumber, type GradeUnit } from '../../services/calc';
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

interface Props {
  inPerFt: number | null;
  unit: GradeUnit;
  onPreset(inPerFt: number, unit: GradeUnit): void;
  onUnit(unit: GradeUnit): void;
}

/** The usual drain grades, and the unit that a grade is typed in. */
export function GradeChips({ inPerFt, unit, onPreset, onUnit }: Props) {
  const presetUnit = useDisplay().lengths === 'mm' ? 'ratio' : 'inPerFt';
  const presets = PRESETS[presetUnit].map((preset) => ({
    ...preset,
    label: formatGrade(preset.value, presetUnit),
    testID: `preset-${preset.text}`,
  }));
  const current = PRESETS[presetUnit].find(
    ({ value }) => inPerFt !== null && Math.abs(value - inPerFt) < HAIR,
  );
  return (
    <Row wrap>
      <Choices
        label="Grade presets"
        choices={presets}
        value={unit === presetUnit ? current?.value : null}
        onChange={(value) => onPreset(value, presetUnit)}
        style={styles.share}
      />
      <Choices
        look="segments"
        label="Grade unit"
        choices={UNITS}
        value={unit}
        onChange={onUnit}
        style={styles.share}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
