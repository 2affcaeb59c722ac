import { useRef, useState, type ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { SCROLLING } from './scrolling';

/** Less than this out of sight is only padding. */
const SLACK = 12;

/** A scroll view that shows, at its foot, when there is more below. */
export function Scroller({
  style,
  onLayout,
  onContentSizeChange,
  ...rest
}: ComponentPropsWithRef<typeof ScrollView>) {
  const styles = useStyles();
  const [below, setBelow] = useState<'more' | 'no more' | null>(null);
  const sizes = useRef({ view: Infinity, content: 0, scrolled: 0 });
  const note = (change: Partial<typeof sizes.current>) => {
    const { view, content, scrolled } = Object.assign(sizes.current, change);
    setBelow(
      content - view <= SLACK ? null : content - view - scrolled > SLACK ? 'more' : 'no more',
    );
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
      {below && (
        <View style={styles.foot}>
          {below === 'more' && (
            <View testID="more-below" style={styles.tab}>
              <Icon name="expand" tone="background" size={16} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { flexGrow: 1, flexShrink: 1 },
    foot: { height: SLACK - 1, alignItems: 'center', borderTopWidth: 1, borderColor: colors.muted },
    tab: {
      height: 11,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderBottomLeftRadius: 10,
      borderBottomRightRadius: 10,
      backgroundColor: colors.muted,
    },
  }),
);
