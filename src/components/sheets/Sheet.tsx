import { useEffect, useRef, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

import {
  FieldOrderContext,
  KeypadHostContext,
  useKeypad,
  useTyping,
} from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { SheetGuardContext } from '../../contexts/SheetGuardContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { Touchable } from '../controls/Touchable';

/**
 * A modal panel at the bottom of the screen, open for as long as it is mounted. It holds one
 * SheetPage at a time, and a flow of several steps swaps pages inside one Sheet.
 */
export function Sheet({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose(): void }>) {
  const styles = useStyles();
  const keypad = useKeypad();
  const typing = useTyping('sheet');
  const { insets, gutter, columnWidth } = useMetrics();
  useEffect(() => {
    if (keypad.state.getState().host === 'screen') keypad.close();
  }, [keypad]);

  const intercept = useRef<(() => void) | null>(null);
  const dismiss = () => (intercept.current ?? onClose)();
  const guard = (instead: () => void) => {
    intercept.current = instead;
    return () => {
      intercept.current = null;
    };
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={typing ? keypad.close : dismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Touchable
          silent
          testID="sheet-close"
          label="Close"
          onPress={dismiss}
          style={[styles.outside, { minHeight: insets.top + SIZE.target }]}
        />
        <View
          style={[
            styles.panel,
            {
              width: columnWidth + 2 * gutter,
              paddingHorizontal: gutter,
              paddingBottom: insets.bottom + SPACE.sm,
            },
          ]}
        >
          <KeypadHostContext value="sheet">
            <FieldOrderContext value="">
              <SheetGuardContext value={guard}>{children}</SheetGuardContext>
            </FieldOrderContext>
          </KeypadHostContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    outside: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
    panel: {
      flexShrink: 1,
      alignSelf: 'center',
      gap: SPACE.sm,
      paddingTop: SPACE.md,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderTopWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
  }),
);
