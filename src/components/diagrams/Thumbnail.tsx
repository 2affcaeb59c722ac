import { createContext, use, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { usePainted } from '../../hooks/usePainted';
import type { Draw, Frame } from '../../services/drawing';
import { Picture } from './Picture';

const DrawnContext = createContext(true);

/** The buttons in it come first and can be tapped. Their pictures follow, all in one frame. */
export function Thumbnails({ children }: PropsWithChildren) {
  return <DrawnContext value={usePainted()}>{children}</DrawnContext>;
}

/** The small picture on a button. */
export function Thumbnail({ draw, frame }: { draw: Draw; frame: Frame }) {
  return (
    <View style={frame}>
      {use(DrawnContext) && <Picture drawing={draw(frame)} frame={frame} />}
    </View>
  );
}
