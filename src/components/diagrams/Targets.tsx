import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useGlovedPress } from '../../hooks/useGlovedPress';
import { nearest, type Drawing, type Point } from '../../services/drawing';
import { SIZE } from '../../services/theme';
import { PRESS_AT_ONCE } from '../controls/Touchable';

interface Props extends Required<Pick<Drawing, 'targets'>> {
  zoom: number;
  onPick(id: number): void;
}

/** Lies over a drawing, and picks the line nearest to a tap. A screen reader has the same choices in a list. */
export function Targets({ targets, zoom, onPick }: Props) {
  const touched = useRef<Point>([0, 0]);
  const handlers = useGlovedPress({
    onPress() {
      const target = nearest(targets, touched.current, SIZE.target);
      if (target) onPick(target.id);
    },
  });
  return (
    <Pressable
      {...PRESS_AT_ONCE}
      {...handlers}
      aria-hidden
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => {
        touched.current = [nativeEvent.locationX / zoom, nativeEvent.locationY / zoom];
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
