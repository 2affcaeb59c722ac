import { useRef, useState, type ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { SCROLLING } from './scrolling';

/** Less than this out of sight is only padding. */
const SLACK = 12;

interface Props extends ComponentPropsWithRef<typeof ScrollView> {
  /** When its content gets shorter, what is in view stays where it is. */
  steady?: boolean;
}

/** A scroll view that shows, at its foot, when there is more below. */
export function Scroller({ style, onLayout, steady, contentContainerStyle, ...rest }: Props) {
  const styles = useStyles();
  const [below, setBelow] = useState<'more' | 'no more' | null>(null);
  const [minHeight, setMinHeight] = useState(0);
  const sizes = useRef({ view: Infinity, content: 0, scrolled: 0 });
  const note = (change: Partial<typeof sizes.current>) => {
    const { view, content, scrolled } = Object.assign(sizes.current, change);
    if (steady) setMinHeight(scrolled > 0 ? Math.floor(Math.min(content, view + scrolled)) : 0);
    setBelow(
      content - view <= SLACK ? null : content - view - scrolled > SLACK ? 'more' : 'no more',
    );
  };
  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        {...SCROLLING}
        {...rest}
        contentContainerStyle={[contentContainerStyle, steady && { minHeight }]}
        persistentScrollbar
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y })}
        onLayout={(event) => {
          note({ view: event.nativeEvent.layout.height });
          onLayout?.(event);
        }}
        onContentSizeChange={(_, content) => note({ content })}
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
