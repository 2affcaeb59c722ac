import { act } from '@testing-library/react-native';
import { Platform, StyleSheet, View } from 'react-native';

import { get } from './launch';

const PAD = { x: 10, y: 400, width: 360, height: 280 };

// Jest lays nothing out, and only the keypad asks where it is.
View.prototype.getBoundingClientRect = () => PAD;

function pointOn(view) {
  const { top, left, width, height } = StyleSheet.flatten(view.props.style);
  if (top === undefined) return { pageX: 0, pageY: 0 };
  const across = (parseFloat(left) + parseFloat(width) / 2) / 100;
  return { pageX: PAD.x + across * PAD.width, pageY: PAD.y + top + height / 2 };
}

const ancestry = (view) => (view ? [view, ...ancestry(view.parent)] : []);

/**
 * Fingers on a phone, with the events that React Native 0.88 makes of them.
 *
 * - iOS sends each finger to the view under it, and fingers that land together to each of their
 *   views, all in every event (RCTSurfaceTouchHandler.mm).
 * - Android sends every finger to the first one's view, one event each (JSTouchDispatcher.kt).
 * - The responder hears first, is kept while any finger is down, and is released only when the
 *   last one lifts (ReactNativeResponder.js). The touch event is then captured and bubbled.
 */
export function nativeFingers() {
  const down = new Map();
  let responder = null;
  let clock = 1000;

  const dispatch = (name, path, changedTouches) =>
    act(() => {
      const touches = [...down.values()].map(({ touch }) => touch);
      const event = {
        nativeEvent: { ...changedTouches[0], changedTouches, touches },
        currentTarget: { measure() {} },
        persist() {},
      };
      if (name === 'Start' && !responder) {
        responder = path.find(({ props }) => props.onStartShouldSetResponder?.(event))?.props;
        responder?.onResponderGrant(event);
      }
      if (name === 'End' && touches.length === 0) {
        responder?.onResponderRelease(event);
        responder = null;
      }
      for (const { props } of path.toReversed()) props[`onTouch${name}Capture`]?.(event);
      for (const { props } of path) props[`onTouch${name}`]?.(event);
    });

  /** Lands fingers together. Each is a test id, or that and the key at whose place it is. */
  async function land(...fingers) {
    const landing = fingers.map((finger) => {
      const [id, place = id] = [finger].flat();
      const taken = [...down.values()];
      const identifier = [0, 1, 2].find(
        (free) => !taken.some(({ touch }) => touch.identifier === free),
      );
      const at = pointOn(get(place, { includeHiddenElements: true }));
      down.set(id, {
        touch: { identifier, timestamp: clock, ...at },
        path: (Platform.OS === 'android' && taken[0]?.path) || ancestry(get(id)),
      });
      return down.get(id);
    });
    for (const { path, touch } of landing)
      await dispatch(
        'Start',
        path,
        Platform.OS === 'ios' ? landing.map((each) => each.touch) : [touch],
      );
    clock += 30;
  }

  async function lift(id) {
    const { path, touch } = down.get(id);
    down.delete(id);
    await dispatch('End', path, [{ ...touch, timestamp: clock }]);
    clock += 30;
  }

  return {
    land,
    lift,
    wait: (ms) => (clock += ms),
    async touch(id, place) {
      await land([id, place]);
      await lift(id);
    },
  };
}
