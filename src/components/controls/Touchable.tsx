import type { PropsWithChildren } from 'react';
import { Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';

import { useGlovedPress } from '../../hooks/useGlovedPress';
import { useHaptics } from '../../hooks/useHaptics';
import { spoken } from '../../services/calc';
import { SIZE } from '../../services/theme';

export interface TouchableProps extends Pick<ViewProps, 'style' | 'testID'> {
  /** What a screen reader says, which takes in all that is written on it. Nothing tappable goes without. */
  label: string;
  /** A shorter thing to say, where the label has the same value in several forms. */
  summary?: string;
  hint?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  selected?: boolean;
  disabled?: boolean;
  /** Leaves the haptic to the action itself. */
  silent?: boolean;
  /** A stepper: it counts every tap, however quick. */
  repeats?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** A browser would wait before it shows a press. */
export const PRESS_AT_ONCE = Platform.OS === 'web' ? { delayPressIn: 0 } : {};

export const DISABLED = { opacity: 0.42 };

export function accessibleName(label: string, summary?: string) {
  if (Platform.OS !== 'web') return spoken(summary ?? label);
  // A browser's voice control finds a control by its text as written (WCAG 2.5.3).
  return summary ? `${spoken(summary)}. Shown as ${label}` : label;
}

/** Everything tappable: at least 48 pt, spoken, felt, visibly pressed, and tolerant of gloves. */
export function Touchable({
  label,
  summary,
  hint,
  role = 'button',
  selected = false,
  disabled,
  silent,
  repeats,
  onPress,
  onLongPress,
  style,
  testID,
  children,
}: PropsWithChildren<TouchableProps>) {
  const tap = useHaptics();
  const handlers = useGlovedPress({
    repeats,
    onLongPress,
    onPress() {
      if (disabled) return;
      if (!silent) tap('light');
      onPress();
    },
  });
  return (
    <Pressable
      {...PRESS_AT_ONCE}
      {...handlers}
      testID={testID}
      role={role}
      aria-label={accessibleName(label, summary)}
      accessibilityHint={hint}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        disabled ? DISABLED : pressed && styles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target, userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
