import { View } from 'react-native';

import { usePainted } from '../../hooks/usePainted';
import type { Draw, Frame } from '../../services/drawing';
import { Picture } from './Picture';

/** The small picture on a button. The button comes first, and can be tapped while this is drawn. */
export function Thumbnail({ draw, frame }: { draw: Draw; frame: Frame }) {
  const painted = usePainted();
  return <View style={frame}>{painted && <Picture drawing={draw(frame)} frame={frame} />}</View>;
}
