import { useLayoutEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { APART } from '../components/content/apart';
import { useKeypad } from '../contexts/KeypadContext';
import { ShownProvider } from '../contexts/ShownContext';

/** A tab or a mode that stays mounted after its first visit, so that the next one mounts nothing. */
export function Kept({ shown, children }: PropsWithChildren<{ shown: boolean }>) {
  const keypad = useKeypad();
  useLayoutEffect(() => (shown ? keypad.close : undefined), [keypad, shown]);
  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && APART.hidden]}>
      <ShownProvider shown={shown}>{children}</ShownProvider>
    </View>
  );
}
