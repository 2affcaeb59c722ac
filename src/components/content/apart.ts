import { Platform, StyleSheet } from 'react-native';

const isWeb = Platform.OS === 'web';

/** Styles that spare a browser from laying out and painting what has not changed. */
export const APART = StyleSheet.create({
  /** Fills its parent and takes no size from its content, so that a change inside moves nothing around it. */
  filling: { position: 'absolute', inset: 0, ...(isWeb && { contain: 'size layout' }) },
  /** Moves and fades without anything being painted again. */
  moving: { zIndex: 1, ...(isWeb && { willChange: 'transform, opacity' }) },
  /** Out of sight, touch and hearing. With no display, a browser would throw its layout away. */
  hidden: {
    zIndex: -1,
    ...(isWeb ? { visibility: 'hidden', contentVisibility: 'hidden' } : { display: 'none' }),
  },
});
