import { useEffect, useRef, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

import { KeypadHostContext, useKeypad, useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { SheetGuardContext } from '../../contexts/SheetGuardContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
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
          style={[styles.outside, { minHeight: insets.top + SIZE.target }]}
        />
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
            <SheetGuardContext value={guard}>{children}</SheetGuardContext>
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
