import { StyleSheet, View } from 'react-native';

import { useKeypad } from '../../contexts/KeypadContext';
import { useAppStates } from '../../contexts/StoreContext';
import { HAIR, lengthScale, type LengthKind } from '../../services/calc';
import type { Field } from '../../services/store';
import { SectionTitle } from '../content/Section';
import { Text } from '../content/Text';
import { Choices, type Choice } from '../controls/Choices';
import { Row } from '../controls/Row';
import { FieldRow } from './FieldRow';

interface Props {
  id: string;
  label: string;
  kind: LengthKind;
  presets: Choice<number>[];
  presetsOnly?: boolean;
  /** Puts the label beside the chips, to save a line. */
  beside?: boolean;
  value: number;
  /** A cleared field gives 0. */
  onChange(value: number): void;
  /** For a value that results depend on, so that they follow every key. */
  write?: Field['write'];
}

/** For a sheet: a length that is usually one of a few, with "Other" to type any. */
export function PresetField({
  id,
  label,
  kind,
  presets,
  presetsOnly,
  beside,
  value,
  onChange,
  write,
}: Props) {
  const keypad = useKeypad();
  const [typing, open] = useAppStates(({ entry }) => [entry !== null, entry?.field.id === id]);
  const preset = presets.find((choice) => Math.abs(choice.value - value) < HAIR);
  const field: Field = {
    id,
    label,
    scale: ({ settings }) => lengthScale(settings, kind),
    read: () => ({ value, feet: kind === 'tape' }),
    ...(write ? { write } : { onEntered: (measure) => onChange(measure?.value ?? 0) }),
  };
  // The field comes and goes above the chips, so that they stay under the thumb.
  return (
    <View style={typing && !open ? styles.hidden : styles.stack}>
      {open || !preset ? (
        <FieldRow fields={[field]} />
      ) : (
        !beside && <SectionTitle minor title={label} />
      )}
      {!typing && (
        <Row style={styles.line}>
          {beside && (
            <Text variant="chip" tone="muted" maxScale={1} center>
              {label.replace(' ', '\n')}
            </Text>
          )}
          <Choices<number | 'other'>
            label={label}
            choices={
              presetsOnly
                ? presets
                : [...presets, { value: 'other', text: 'Other', testID: `${id}-other` }]
            }
            value={preset?.value ?? 'other'}
            onChange={(choice) =>
              choice === 'other' ? keypad.open(field, 'sheet') : onChange(choice)
            }
            style={styles.chips}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  line: { alignItems: 'center' },
  chips: { flex: 1 },
  hidden: { display: 'none' },
});
