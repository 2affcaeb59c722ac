import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import type { Draw, Frame } from '../../services/drawing';
import { SIZE } from '../../services/theme';
import { Picture } from './Picture';
import { Targets } from './Targets';

/** A drawing is laid out at about this size, and magnified where there is more room. */
const NATURAL = { width: 440, height: 300 };
const LEAST_WIDTH = 300;

interface Props {
  draw: Draw;
  testID?: string;
  height?: number;
  /** The height that it holds on to, until the keypad is up. */
  least?: number;
  /** The numbers have moved on from what `draw` shows. */
  outdated?: boolean;
  /** Buttons that lie over it. */
  children?: ReactNode;
  onPick?(id: number): void;
}

/** Draws into the height that is left, or into a given `height`. With too little, it draws nothing. */
export function Diagram({
  draw,
  testID = 'diagram',
  height,
  least = 0,
  outdated,
  children,
  onPick,
}: Props) {
  const { textScale } = useMetrics();
  const minHeight = useTyping() ? 0 : least;
  const [laidOut, setLaidOut] = useState<Frame>({ width: 0, height: 0 });
  // While keys come, a change of room only stretches the old drawing.
  const [room, setRoom] = useState(laidOut);
  if (!outdated && room !== laidOut) setRoom(laidOut);

  const forSpace = Math.min(room.width / NATURAL.width, room.height / NATURAL.height);
  const forText = Math.min(textScale, room.width / LEAST_WIDTH, room.height / (2 * SIZE.diagram));
  const zoom = Math.max(1, forSpace, forText);
  const frame = { width: Math.max(LEAST_WIDTH, room.width / zoom), height: room.height / zoom };
  const drawing = room.height >= SIZE.diagram - 1 ? draw(frame) : null;

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const size = { width: layout.width, height: layout.height };
    // Under a page, a browser gives it no width.
    if (size.width > 0) setLaidOut((last) => (shallow(last, size) ? last : size));
  };

  return (
    <View style={height ? { height } : { flex: 1, minHeight }} onLayout={measure}>
      {drawing && <Picture testID={testID} drawing={drawing} frame={frame} unlabeled={outdated} />}
      {drawing?.targets && onPick && (
        <Targets targets={drawing.targets} zoom={zoom} onPick={onPick} />
      )}
      {drawing && children}
    </View>
  );
}
