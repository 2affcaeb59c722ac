import { useRef, type ComponentRef } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { fingersOf, suppressClick, useBounceGuard } from '../../contexts/BounceContext';
import { useAppStates, useAppStore } from '../../contexts/StoreContext';
import { clickCount } from '../../hooks/useGlovedPress';
import { useKeyPress } from '../../hooks/useKeyPress';
import { lengthScale } from '../../services/calc';
import { problemOf, scaleOf, type AppState } from '../../services/store';
import { SIZE } from '../../services/theme';
import { ALL_KEYS, KEY_ROWS, keyAt, keyLayout, keyMayFollow } from '../../services/touch/keyLayout';
import { Key, type Click } from './Key';
import { Shade, type ShadeKey } from './Shade';

const SUM_KEYS = ['add', 'subtract', 'multiply', 'divide', 'half-od'];

/** What the keys depend on. With no field open it is a tape length's, so opening one changes no key. */
function padOf(state: AppState) {
  const scale = state.entry ? scaleOf(state, state.entry.field) : lengthScale(state.settings);
  return {
    fractions: scale.fractions,
    fine: scale.kind === 'gap',
    page: state.entry?.page ?? 'main',
    hand: state.settings.hand,
    nudge: scale.nudge.label,
    sums: scale.kind !== 'grade',
    invalid: problemOf(state) !== null,
  };
}

const isOff = (key: string, { invalid, sums }: ReturnType<typeof padOf>) =>
  key === 'done' || key === 'next' ? invalid : !sums && SUM_KEYS.includes(key);

/**
 * The keys, for whichever field is open. A key acts as the finger lands, and one handler finds it
 * by where that is: iOS tells only the first key of a second finger's tap, and Android sends
 * every finger to the first one's view.
 */
export function Keys() {
  const store = useAppStore();
  const guard = useBounceGuard();
  const press = useKeyPress();
  const view = useRef<ComponentRef<typeof View>>(null);
  const shade = useRef<ShadeKey>(null);
  /** When each finger that is down landed. Those that land together are reported once a key. */
  const landed = useRef(new Map<number, number>());

  const land = (event: GestureResponderEvent) => {
    const box = view.current?.getBoundingClientRect();
    for (const finger of fingersOf(event)) {
      if (!box || landed.current.get(finger.id) === finger.time) continue;
      landed.current.set(finger.id, finger.time);
      const now = padOf(store.state.getState());
      const layout = keyLayout(now);
      const key = keyAt(layout, (finger.x - box.x) / box.width, (finger.y - box.y) / box.height);
      if (key && !isOff(key, now) && guard.admits(finger, key, (last) => keyMayFollow(key, last))) {
        shade.current?.(layout.get(key));
        press(key);
      }
    }
  };
  const lift = (event: GestureResponderEvent) => {
    for (const { id } of fingersOf(event)) landed.current.delete(id);
    shade.current?.();
    suppressClick(event);
  };
  const activate = (key: string, event: Click) => {
    // A phone may follow a finger's tap with a pointer's click (Pressability.js).
    if (Platform.OS !== 'web' && 'pointerType' in event.nativeEvent) return;
    if (guard.admitsClick(clickCount(event), key, (last) => keyMayFollow(key, last))) press(key);
  };

  const pad = useAppStates(padOf);
  const layout = keyLayout(pad);
  const captions: Record<string, string> = {
    minus: `−${pad.nudge}`,
    plus: `+${pad.nudge}`,
    '16ths': pad.page === 'sixteenths' ? '8ths' : '16ths',
    more: pad.page === 'more' ? 'Less' : 'More',
  };
  return (
    <View
      ref={view}
      testID="keypad"
      role="group"
      aria-label="Keypad"
      style={styles.pad}
      onTouchStart={land}
      onTouchEnd={lift}
      onTouchCancel={lift}
    >
      {ALL_KEYS.map((name) => (
        <Key
          key={name}
          name={name}
          {...layout.get(name)}
          caption={captions[name]}
          disabled={isOff(name, pad)}
          onClick={activate}
        />
      ))}
      <Shade ref={shade} />
    </View>
  );
}

const styles = StyleSheet.create({ pad: { height: KEY_ROWS * SIZE.keyPitch } });
