import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { APART } from '../components/content/apart';
import { useTyping } from '../contexts/KeypadContext';
import { useMetrics } from '../contexts/MetricsContext';
import { themed } from '../contexts/ThemeContext';

/** Keeps a screen's content clear of the system's bars, its keyboard, and the app's keypad. */
export function Screen({ inTabs, children }: PropsWithChildren<{ inTabs?: boolean }>) {
  const styles = useStyles();
  const { insets, innerWidth } = useMetrics();
  return (
    <KeyboardAvoidingView behavior="padding" style={[APART.filling, styles.screen]}>
      <View role="main" style={[styles.content, { width: innerWidth, paddingTop: insets.top }]}>
        {children}
        <Foot inTabs={inTabs} />
      </View>
    </KeyboardAvoidingView>
  );
}

function Foot({ inTabs }: { inTabs?: boolean }) {
  const { insets, keypadHeight, gap } = useMetrics();
  const height = useTyping() ? keypadHeight + 2 : gap + (inTabs ? 0 : insets.bottom);
  return <View style={{ height, pointerEvents: 'none' }} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flex: 1, alignSelf: 'center' },
  }),
);
