import { memo } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE, textWidth, type Tone, type Variant } from '../../services/theme';
import type { KeyPlace } from '../../services/touch/keyLayout';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { accessibleName, DISABLED } from '../controls/Touchable';

const NAMED: Record<string, [text: string, label?: string]> = {
  clear: ['Clear'],
  feet: ["ft '", 'Feet, ft'],
  sep: ['space', 'Space'],
  back: ['', 'Backspace'],
  dot: ['.', 'Decimal point'],
  next: ['Next'],
  done: ['Done'],
  add: ['+', 'Plus'],
  subtract: ['−', 'Minus'],
  multiply: ['×', 'Times'],
  divide: ['÷', 'Divided by'],
  'half-od': ['½ OD'],
  paste: ['Paste'],
};

const LOOKS: [name: RegExp, look: keyof ReturnType<typeof useStyles>, Tone, Variant?][] = [
  [/^done$/, 'done', 'background'],
  [/^(?:add|subtract|multiply|divide)$/, 'operator', 'onOperator', 'figure'],
  [/^(?:more|half-od|paste)$/, 'operator', 'onOperator'],
  [/^(?:\d|dot)$/, 'digit', 'ink', 'title'],
  [/^\d/, 'fraction', 'ink'],
];

export type Click = NativeSyntheticEvent<object>;

interface Props extends Partial<KeyPlace> {
  name: string;
  /** Its text, where that depends on the field or on the keypad's state. */
  caption?: string;
  disabled: boolean;
  /** From a mouse, a keyboard or TalkBack. The pad takes the fingers, and VoiceOver's tap with them. */
  onClick(name: string, event: Click): void;
}

/** One key's face. Without a place it is hidden, and a finger that is still on it stays accounted for. */
export const Key = memo(function Key({
  name,
  row,
  left = 0,
  width = 1,
  caption,
  disabled,
  onClick,
}: Props) {
  const styles = useStyles();
  const room = useMetrics().controlsWidth * width - 8;
  const [text, label] = NAMED[name] ?? [caption ?? name];
  const [, look = 'command', tone = 'ink', size] = LOOKS.find(([kind]) => kind.test(name)) ?? [];
  const sizes: Variant[] = text.length > 3 && room < 80 ? ['label'] : ['heading', 'label'];
  const variant = size ?? sizes.find((each) => textWidth(text, each) <= room + 3) ?? 'tag';
  const place =
    row === undefined
      ? styles.hidden
      : ({ top: row * SIZE.keyPitch, left: `${left * 100}%`, width: `${width * 100}%` } as const);
  return (
    <View
      accessible
      focusable
      testID={`key-${name}`}
      role="button"
      aria-label={accessibleName(label ?? text)}
      aria-disabled={disabled}
      onClick={disabled ? undefined : (event: Click) => onClick(name, event)}
      style={[styles.key, styles[look], place, disabled && DISABLED]}
    >
      {name === 'back' ? (
        <Icon name="backspace" size={26} />
      ) : (
        <Text variant={variant} tone={tone} maxScale={1.45} fit={room}>
          {text}
        </Text>
      )}
    </View>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    // The space between keys is their own border, so it takes taps too.
    key: {
      position: 'absolute',
      height: SIZE.keyPitch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: colors.tray,
      userSelect: 'none',
      cursor: 'pointer',
    },
    hidden: { display: 'none' },
    digit: { backgroundColor: colors.digit },
    fraction: { backgroundColor: colors.fraction },
    command: { backgroundColor: colors.command },
    operator: { backgroundColor: colors.operator },
    done: { backgroundColor: colors.ink },
  }),
);
