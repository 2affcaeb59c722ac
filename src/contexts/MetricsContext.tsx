import type { PropsWithChildren } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measureViewport, type Metrics } from '../services/theme';
import { requiredContext } from './requiredContext';

const [MetricsContext, useMetrics] = requiredContext<Metrics>('MetricsProvider');
export { useMetrics };

/** A browser's text-size setting shows as the size of its root font, 16 px being normal. */
const browserTextScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function MetricsProvider({ children }: PropsWithChildren) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = Platform.OS === 'web' ? browserTextScale() : fontScale;
  return (
    <MetricsContext
      value={measureViewport({ width, height, insets, textScale: Math.max(1, textScale) })}
    >
      {children}
    </MetricsContext>
  );
}
