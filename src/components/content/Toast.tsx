import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { useShowToast, useToastOutlet } from '../../contexts/ToastContext';
import { useAlert } from '../../hooks/useAnnounce';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { Button } from '../controls/Button';
import { Text } from './Text';

/**
 * Where a screen or a sheet shows the toast: just above its controls. It takes room of its own, so
 * that it covers nothing to tap, unless it is `floating` over a diagram, between that one's buttons.
 */
export function Toast({ floating }: { floating?: boolean }) {
  const styles = useStyles();
  const toast = useToastOutlet();
  const showToast = useShowToast();
  useAlert(toast?.text ?? null);

  if (!toast) return null;
  const { text, undo } = toast;
  return (
    <View style={[styles.anchor, floating && styles.floating]}>
      <View style={styles.toast}>
        <Text
          testID="toast"
          role="alert"
          variant="label"
          tone="background"
          maxScale={1.4}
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
    anchor: { alignItems: 'center', padding: 2, pointerEvents: 'box-none' },
    floating: { position: 'absolute', left: SIZE.target, right: SIZE.target, bottom: 0 },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      padding: SPACE.xs,
      borderRadius: RADIUS.card,
      backgroundColor: colors.ink,
    },
    text: { flexShrink: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  }),
);
