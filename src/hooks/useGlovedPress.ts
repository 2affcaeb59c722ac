import { useRef } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';

/** How far a gloved thumb may slide and still be tapping, in points. */
const SLIDE = 36;

interface Handlers {
  onPress(): void;
  onLongPress?(): void;
  /** Counts a tap even while another finger is still down. Not for use inside a scroll view. */
  rollover?: boolean;
}

const pointOf = ({ nativeEvent }: GestureResponderEvent) =>
  nativeEvent.changedTouches[0] ?? nativeEvent;

/**
 * Pressable's handlers for a tap that counts exactly once. A browser drops a tap that slides, and
 * every platform drops one that overlaps another, so those are taken from the touch itself.
 * `onPress` remains for the mouse, the keyboard and screen readers.
 */
export function useGlovedPress({ onPress, onLongPress, rollover }: Handlers) {
  const touch = useRef<{ pageX: number; pageY: number } | null>(null);
  if (Platform.OS !== 'web' && !rollover) return { onPress, onLongPress };

  const abandon = () => {
    touch.current = null;
  };
  return {
    delayPressIn: 0,
    onTouchStart(event: GestureResponderEvent) {
      touch.current = pointOf(event);
    },
    onTouchCancel: abandon,
    onPressOut({ nativeEvent }: GestureResponderEvent) {
      if ('type' in nativeEvent && nativeEvent.type === 'scroll') abandon();
    },
    onTouchEnd(event: GestureResponderEvent) {
      const from = touch.current;
      const to = pointOf(event);
      abandon();
      // Or the browser would follow with a click, on whatever the tap has moved under the finger.
      if (event.cancelable) event.preventDefault();
      if (from && Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) <= SLIDE) onPress();
    },
    onPress() {
      if (!touch.current) onPress();
    },
    onLongPress:
      onLongPress &&
      (() => {
        abandon();
        onLongPress();
      }),
  };
}
