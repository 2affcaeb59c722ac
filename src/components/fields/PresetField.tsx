import { StyleSheet, View } from 'react-native';

import { useKeypad, useKeypadState } from '../../contexts/KeypadContext';
import { HAIR, type Scale } from '../../services/calc';
import { TitledChoices, type Choice } from '../controls/Choices';
import { FieldRow } from './FieldRow';

interface Props {
  id: string;
  label: string;
  scale: Scale;
  presets: Choice<number>[];
  value: number;
  /** A cleared field gives 0. */
  onChange(value: number): void;
}

/** For a sheet: a length that is usually one of a few, with "Other" to type any. */
export function PresetField({ id, label, scale, presets, value, onChange }: Props) {
  const keypad = useKeypad();
  const activeId = useKeypadState((state) => state.activeId);
  const preset = presets.find((choice) => Math.abs(choice.value - value) < HAIR);
  const showField = activeId ? activeId === id : !preset;
  return (
    <>
      {!activeId && (
        <TitledChoices<number | 'other'>
          label={label}
          choices={[...presets, { value: 'other', text: 'Other', testID: `${id}-other` }]}
          value={preset?.value ?? 'other'}
          onChange={(choice) => (choice === 'other' ? keypad.open(id) : onChange(choice))}
        />
      )}
      <View style={showField ? styles.shown : styles.hidden}>
        <FieldRow
          fields={[
            {
              id,
              label,
              scale,
              measure: { value, feet: true },
              onChange: (measure) => onChange(measure?.value ?? 0),
            },
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ shown: { gap: 6 }, hidden: { display: 'none' } });
