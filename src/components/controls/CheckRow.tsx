import { StyleSheet } from 'react-native';

import { SPACE } from '../../services/theme';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from './Button';
import { CheckBox } from './CheckBox';
import { Touchable } from './Touchable';

interface Props {
  testID: string;
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({ testID, label, checked, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      testID={testID}
      label={label}
      selected={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <CheckBox checked={checked} />
      <Text variant="label" maxScale={CONTROL_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1 },
});
