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
  rollover?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

function accessibleName(label: string, summary?: string) {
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
      aria-label={accessibleName(label, summary)}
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
