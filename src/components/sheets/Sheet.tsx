import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';

import { KeypadHostContext, useKeypad, useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { SheetContext } from '../../contexts/SheetContext';
import { themed } from '../../contexts/ThemeContext';
import { useBack } from '../../hooks/useBack';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { Toast } from '../content/Toast';
import { Touchable } from '../controls/Touchable';
import { Tray } from '../keypad/Tray';

/** Enough for the pipe's choices, and still within a thumb's reach. */
const STEADY_HEIGHT = 640;

interface Props {
  label: string;
  /** Keeps one height whatever it holds, so that a pick which adds choices moves none. */
  steady?: boolean;
  onClose(): void;
}

/**
 * A modal panel at the bottom of the screen, open for as long as it is mounted. It holds one
 * SheetPage at a time, and a flow of several steps swaps pages inside one Sheet.
 */
export function Sheet({ label, steady, onClose, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const keypad = useKeypad();
  const typing = useTyping('sheet');
  const { insets, gutter, columnWidth, textScale } = useMetrics();
  useEffect(() => {
    keypad.closeIf(({ host }) => host === 'screen');
  }, [keypad]);

  const intercept = useRef<(() => void) | null>(null);
  const dismiss = () => (typing ? keypad.close : (intercept.current ?? onClose))();
  const guard = (instead: () => void) => {
    intercept.current = instead;
    return () => {
      intercept.current = null;
    };
  };

  useBack(dismiss);

  // Android's Modal is an edge-to-edge window of its own: the keyboard does not resize it, and it
  // reports no keyboard (ReactModalHostView.kt). So the panel goes to the top, out of its way.
  const [keyboard, onKeyboard] = useState(false);
  const raised = keyboard && Platform.OS === 'android';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Touchable
          silent
          testID="sheet-close"
          label="Close"
          onPress={dismiss}
          style={[styles.outside, { minHeight: insets.top + SIZE.target }, raised && styles.least]}
        />
        <Toast />
        <View
          style={[
            styles.panel,
            {
              width: columnWidth + 2 * gutter,
              paddingHorizontal: gutter,
              paddingBottom: typing ? 0 : insets.bottom + SPACE.sm,
            },
            steady && !typing && { height: STEADY_HEIGHT * textScale },
          ]}
        >
          <KeypadHostContext value="sheet">
            <SheetContext value={{ guard, onKeyboard }}>{children}</SheetContext>
          </KeypadHostContext>
          <Tray host="sheet" style={{ marginHorizontal: -gutter }} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    outside: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
    least: { flexGrow: 0 },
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
