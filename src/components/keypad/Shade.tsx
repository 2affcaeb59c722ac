import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE } from '../../services/theme';
import type { KeyPlace } from '../../services/touch/keyLayout';
import { APART } from '../content/apart';

export type ShadeKey = (place?: KeyPlace) => void;

/** Lies over the key that a finger is on. It only moves, so a press repaints no key. */
export function Shade({ ref }: { ref: Ref<ShadeKey> }) {
  const styles = useStyles();
  const [{ row, left, width, down }, setPlace] = useState({
    row: 0,
    left: 0,
    width: 1,
    down: false,
  });
  useImperativeHandle(
    ref,
    () => (place) => setPlace((last) => ({ ...last, ...place, down: Boolean(place) })),
    [],
  );
  return (
    <View
      testID="pressed-key"
      style={[
        styles.shade,
        APART.moving,
        {
          width: `${width * 100}%`,
          opacity: down ? 0.45 : 0,
          transform: [
            { translateX: `${(left / width) * 100}%` },
            { translateY: row * SIZE.keyPitch },
          ],
        },
      ]}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    shade: {
      position: 'absolute',
      height: SIZE.keyPitch,
      borderRadius: RADIUS.control,
      backgroundColor: colors.outline,
      pointerEvents: 'none',
    },
  }),
);
