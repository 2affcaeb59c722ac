import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useKeypadState } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE, type Variant } from '../../services/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

const NAMED: Record<string, [text: string, label?: string]> = {
  clear: ['Clear'],
  feet: ["ft '", 'Feet, ft'],
  sep: ['–', 'Separator'],
  back: ['', 'Backspace'],
  dot: ['.', 'Decimal point'],
  next: ['Next'],
  done: ['Done'],
};

interface Props {
  name: string;
  span: number;
  /** Its text, where that depends on the field or on the keypad's state. */
  caption?: string;
  onPress(name: string): void;
}

export const Key = memo(function Key({ name, span, caption, onPress }: Props) {
  const styles = useStyles();
  const { controlsWidth } = useMetrics();
  const disabled = useKeypadState(
    (state) => (name === 'done' || name === 'next') && state.problem !== null,
  );
  const [text, label] = NAMED[name] ?? [caption ?? name];
  const look =
    name === 'done'
      ? 'done'
      : /^(\d|dot)$/.test(name)
        ? 'digit'
        : /^\d/.test(name)
          ? 'fraction'
          : 'command';
  const variant: Variant =
    look === 'digit' ? 'title' : text.length > 3 * span ? 'label' : 'heading';
  return (
    <Touchable
      rollover
      testID={`key-${name}`}
      label={label ?? text}
      disabled={disabled}
      onPress={() => onPress(name)}
      style={[styles.key, styles[look], { width: `${(span / 6) * 100}%` }]}
    >
      {name === 'back' ? (
        <Icon name="backspace" size={26} />
      ) : (
        <Text
          variant={variant}
          tone={look === 'done' ? 'background' : 'ink'}
          maxScale={1.7}
          fit={(controlsWidth / 6) * span - 8}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    // The space between keys is their own border, so it takes taps too.
    key: {
      height: SIZE.keyPitch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: colors.background,
    },
    digit: { backgroundColor: colors.digit },
    fraction: { backgroundColor: colors.key },
    command: { backgroundColor: colors.command },
    done: { backgroundColor: colors.ink },
  }),
);
