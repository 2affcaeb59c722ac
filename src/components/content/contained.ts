import { Platform, StyleSheet } from 'react-native';

/** Fills its parent and takes no size from its content, so that a change inside lays out nothing around it. */
export const CONTAINED = StyleSheet.create({
  box: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    ...(Platform.OS === 'web' && { contain: 'size layout' }),
  },
}).box;
