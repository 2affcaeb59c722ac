import { useRef, useState, type ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { SCROLLING } from './scrolling';

/** Less than this out of sight is only padding. */
const SLACK = 10;

/** A scroll view that shows, at its foot, when there is more below. */
export function Scroller({
  style,
  onLayout,
  onContentSizeChange,
  ...rest
}: ComponentPropsWithRef<typeof ScrollView>) {
  const styles = useStyles();
  const [more, setMore] = useState(false);
  const sizes = useRef({ view: Infinity, content: 0, scrolled: 0 });
  const note = (change: Partial<typeof sizes.current>) => {
    const { view, content, scrolled } = Object.assign(sizes.current, change);
    setMore(content - view - scrolled > SLACK);
  };
  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        {...SCROLLING}
        {...rest}
        persistentScrollbar
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y })}
        onLayout={(event) => {
          note({ view: event.nativeEvent.layout.height });
          onLayout?.(event);
        }}
        onContentSizeChange={(width, height) => {
          note({ content: height });
          onContentSizeChange?.(width, height);
        }}
      />
      {more && (
        <View testID="more-below" style={styles.foot}>
          <View style={styles.tab}>
            <Icon name="expand" tone="background" size={16} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { flexGrow: 1, flexShrink: 1 },
    foot: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: -1,
      alignItems: 'center',
      borderBottomWidth: 2,
      borderColor: colors.muted,
      pointerEvents: 'none',
    },
    tab: {
      height: 12,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderTopLeftRadius: 10,
      borderTopRightRadius: 10,
      backgroundColor: colors.muted,
    },
  }),
);
