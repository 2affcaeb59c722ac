import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { KeypadHostContext, useTyping } from '../../contexts/KeypadContext';

/** A view that gives its room to the keypad of the screen or sheet that it is in. */
export function AwayWhileTyping({ style, ...view }: ViewProps) {
  return <View {...view} style={useTyping(use(KeypadHostContext)) ? styles.hidden : style} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
