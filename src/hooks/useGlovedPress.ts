import { useRef } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';

import { fingersOf, suppressClick, useBounceGuard } from '../contexts/BounceContext';
import { apart, type Finger } from '../services/touch/bounce';

/** How far a gloved thumb may slide and still be tapping, in points. */
const SLIDE = 36;

interface Handlers {
  onPress(): void;
  onLongPress?(): void;
  /** A stepper: it counts every tap, however quick. */
  repeats?: boolean;
}

const isStepper = (control: string) => control === 'stepper';

/** Whether a press came from a finger, and not from a mouse, a keyboard or a screen reader. */
const isByTouch = ({ nativeEvent }: GestureResponderEvent) =>
  nativeEvent.changedTouches?.length > 0;

/** Which click of a double-click a press is. Anything but a mouse gives 0. */
export const clickCount = ({ nativeEvent }: { nativeEvent: object }) =>
  'detail' in nativeEvent ? Number(nativeEvent.detail) : 0;

/** Pressable's handlers for a tap that counts exactly once, though it slides or bounces. */
export function useGlovedPress({ onPress, onLongPress, repeats }: Handlers) {
  const guard = useBounceGuard();
  /** The finger on the control, unless it bounced there or has been used up. */
  const finger = useRef<Finger | null>(null);
  const control = repeats ? 'stepper' : 'control';
  const mayFollow = repeats ? isStepper : undefined;
  const abandon = () => {
    finger.current = null;
  };

  const shared = {
    onTouchStart(event: GestureResponderEvent) {
      const meant = fingersOf(event).find((landed) => guard.admits(landed, control, mayFollow));
      const first = event.nativeEvent.touches.length > 1 ? finger.current : null;
      finger.current = first ?? meant ?? null;
    },
    onPress(event: GestureResponderEvent) {
      if (
        isByTouch(event) ? finger.current : guard.admitsClick(clickCount(event), control, mayFollow)
      )
        onPress();
      abandon();
    },
    onLongPress:
      onLongPress &&
      ((event: GestureResponderEvent) => {
        if (finger.current || !isByTouch(event)) onLongPress();
        abandon();
      }),
  };
  if (Platform.OS !== 'web') return { ...shared, pressRetentionOffset: SLIDE };

  // A browser drops a tap that slides, so there the tap is taken from the touch itself.
  return {
    ...shared,
    onTouchCancel: abandon,
    onPressOut({ nativeEvent }: GestureResponderEvent) {
      if ('type' in nativeEvent && nativeEvent.type === 'scroll') abandon();
    },
    onTouchEnd(event: GestureResponderEvent) {
      const from = finger.current;
      const to = fingersOf(event).find(({ id }) => id === from?.id);
      suppressClick(event);
      if (!from || !to) return;
      abandon();
      if (apart(from, to) <= SLIDE) onPress();
    },
  };
}
