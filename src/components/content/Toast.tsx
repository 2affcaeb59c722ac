import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { useCurrentToast, useShowToast } from '../../contexts/ToastContext';
import { useAlert } from '../../hooks/useAnnounce';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { Button } from '../controls/Button';
import { Text } from './Text';

const SHOWN_MS = 2500;
const UNDO_MS = 8000;

/** Lies over the bottom edge, clear of the results, and lets taps through to what it covers. */
export function Toast() {
  const styles = useStyles();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const { insets } = useMetrics();
  useAlert(toast?.text ?? null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), toast.undo ? UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  if (!toast) return null;
  const { text, undo } = toast;
  // Undo takes taps, so it keeps above the bottom row of buttons.
  const bottom = insets.bottom + SPACE.sm + (undo ? SIZE.target + SPACE.sm : 0);
  return (
    <View style={[styles.anchor, { bottom }]}>
      <View style={[styles.toast, undo ? styles.partlyInert : styles.inert]}>
        <Text
          testID="toast"
          role="alert"
          variant="label"
          tone="background"
          maxScale={1.6}
          style={styles.text}
        >
          {text}
        </Text>
        {undo && (
          <Button
            label="Undo"
            testID="undo"
            onPress={() => {
              showToast(null);
              undo();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: SPACE.sm,
      right: SPACE.sm,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      padding: SPACE.xs,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.ink,
    },
    inert: { pointerEvents: 'none' },
    partlyInert: { pointerEvents: 'box-none' },
    text: { flexShrink: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  }),
);
