import { View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { useDisplay } from '../../hooks/useDisplay';
import type { Stick } from '../../services/cutlist';
import { drawStick } from '../../services/drawing';
import { Picture } from '../diagrams/Picture';

export function StickBar({ stick }: { stick: Stick }) {
  const display = useDisplay();
  const frame = { width: useMetrics().columnWidth, height: 34 };
  return (
    <View style={frame}>
      <Picture testID="stick" drawing={drawStick(stick, display)(frame)} frame={frame} />
    </View>
  );
}
