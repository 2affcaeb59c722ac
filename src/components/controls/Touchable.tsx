import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { useGlovedPress } from '../../hooks/useGlovedPress';
import { useHaptics } from '../../hooks/useHaptics';
import { spoken } from '../../services/calc';
import { SIZE } from '../../services/theme';

export interface TouchableProps extends Pick<ViewProps, 'style' | 'testID'> {
  /** What a screen reader says. Nothing tappable can be made without it. */
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  selected?: boolean;
  disabled?: boolean;
  /** Leaves the haptic to the action itself. */
  silent?: boolean;
  rollover?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** Everything tappable: at least 48 pt, spoken, felt, visibly pressed, and tolerant of gloves. */
export function Touchable({
  label,
  hint,
  role = 'button',
  selected = false,
  disabled,
  silent,
  rollover,
  onPress,
  onLongPress,
  style,
  testID,
  children,
}: PropsWithChildren<TouchableProps>) {
  const tap = useHaptics();
  const handlers = useGlovedPress({
    rollover,
    onLongPress,
    onPress() {
      if (disabled) return;
      if (!silent) tap('light');
      onPress();
    },
  });
  return (
    <Pressable
      {...handlers}
      testID={testID}
      role={role}
      aria-label={spoken(label)}
      accessibilityHint={hint}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.42 },
});
