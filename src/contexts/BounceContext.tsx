import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { createBounceGuard, type BounceGuard, type Finger } from '../services/touch/bounce';
import { requiredContext } from './requiredContext';

const [BounceContext, useBounceGuard] = requiredContext<BounceGuard>('BounceProvider');
export { useBounceGuard };

/** The fingers that an event is about. A phone stamps each touch, and a browser the event. */
export const fingersOf = ({ nativeEvent, timeStamp }: GestureResponderEvent): Finger[] =>
  Array.from(nativeEvent.changedTouches, ({ identifier, pageX, pageY, timestamp }) => ({
    id: Number(identifier),
    x: pageX,
    y: pageY,
    time: timestamp ?? timeStamp,
  }));

/** Stops the click that a browser would send to whatever a tap has put under the finger. */
export const suppressClick = (event: GestureResponderEvent) => {
  if (event.cancelable) event.preventDefault();
};

/** Shows the guard every touch before any control gets it, in sheets too. */
export function BounceProvider({ children }: PropsWithChildren) {
  const [guard] = useState(createBounceGuard);
  const lift = (event: GestureResponderEvent) => {
    // A text field takes its taps from the browser, so this is what keeps a bounce out of one.
    if (fingersOf(event).map(guard.lift).includes(true)) suppressClick(event);
  };
  return (
    <View
      style={styles.all}
      onTouchStartCapture={(event) => fingersOf(event).forEach(guard.land)}
      onTouchEndCapture={lift}
      onTouchCancelCapture={lift}
    >
      <BounceContext value={guard}>{children}</BounceContext>
    </View>
  );
}

const styles = StyleSheet.create({ all: { flex: 1 } });
