import BottomSheet from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';

import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { Tray } from './Tray';

/**
 * The keypad over a screen, which leaves room for it. It has no backdrop, so nothing is dimmed,
 * and cannot be dragged, so a sliding tap stays a tap.
 */
export function KeypadSheet() {
  const { keypadHeight } = useMetrics();
  return (
    <Berth>
      <BottomSheet
        // Otherwise it sits in a clipping box that a browser scrolls when a key takes focus.
        detached
        snapPoints={[keypadHeight]}
        // It opens at once. With `animateOnMount` off it would stay shut, as it fills its container.
        overrideReduceMotion={ReduceMotion.Always}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <Tray host="screen" />
      </BottomSheet>
    </Berth>
  );
}

/**
 * Holds the sheet, always open, on the window's bottom edge or just beyond it. The sheet's own
 * closing will not do: it takes a frame, and is left behind when the window grows.
 */
function Berth({ children }: PropsWithChildren) {
  const typing = useTyping();
  const hand = useAppState((state) => state.settings.hand);
  const { keypadHeight, width, innerWidth, controlsWidth, gutter, twoPanes } = useMetrics();
  const across = !twoPanes ? 0.5 : hand === 'left' ? 0 : 1;
  useHardwareKeys();
  return (
    <GestureHandlerRootView
      style={[
        styles.berth,
        {
          left: (width - innerWidth) / 2 + (innerWidth - controlsWidth) * across - gutter,
          width: controlsWidth + 2 * gutter,
          height: keypadHeight,
          bottom: typing ? 0 : -keypadHeight,
        },
      ]}
    >
      {children}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ berth: { position: 'absolute' } });
