import { use, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useKeypad } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { SheetContext } from '../../contexts/SheetContext';
import { themed, useScheme } from '../../contexts/ThemeContext';
import { FONT, TYPE } from '../../services/theme';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from '../controls/Button';
import { useFieldStyles } from './fieldStyles';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'inputMode' | 'autoFocus' | 'maxLength' | 'testID'
> {
  label: string;
  invalid?: boolean;
}

/** A field for the system keyboard. It fills its share of a Row. */
export function TextField({ label, invalid, ...input }: Props) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const scheme = useScheme();
  const keypad = useKeypad();
  const scale = Math.min(useMetrics().textScale, CONTROL_SCALE);
  const [focused, setFocused] = useState(false);
  const onKeyboard = use(SheetContext)?.onKeyboard;
  useEffect(() => {
    if (!focused) return;
    onKeyboard?.(true);
    return () => onKeyboard?.(false);
  }, [focused, onKeyboard]);
  return (
    <View style={styles.frame}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardAppearance={scheme}
        selectTextOnFocus={input.inputMode !== undefined}
        allowFontScaling={false}
        onFocus={() => {
          keypad.close();
          setFocused(true);
        }}
        onBlur={() => setFocused(false)}
        style={[
          fieldStyles.box,
          styles.input,
          focused && fieldStyles.active,
          invalid && fieldStyles.invalid,
          {
            paddingTop: TYPE.small.lineHeight * scale + 3,
            fontSize: 20 * scale,
          },
        ]}
      />
      <View aria-hidden style={styles.label}>
        <Text variant="small" tone="muted" maxScale={CONTROL_SCALE} fit={170}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { flex: 1, flexDirection: 'row' },
    input: {
      minWidth: 0,
      fontFamily: FONT.bold,
      color: colors.ink,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    label: { position: 'absolute', top: 5, left: 11, pointerEvents: 'none' },
  }),
);
