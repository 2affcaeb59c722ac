import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useTyping } from '../contexts/KeypadContext';
import { useMetrics } from '../contexts/MetricsContext';
import { themed } from '../contexts/ThemeContext';

/** Keeps a screen's content clear of the system's bars, its keyboard, and the app's keypad. */
export function Screen({ inTabs, children }: PropsWithChildren<{ inTabs?: boolean }>) {
  const styles = useStyles();
  const typing = useTyping();
  const { insets, innerWidth, keypadHeight, gap } = useMetrics();
  const paddingBottom = typing ? keypadHeight + 2 : gap + (inTabs ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        style={[styles.content, { width: innerWidth, paddingTop: insets.top, paddingBottom }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1, alignSelf: 'center' },
  }),
);
