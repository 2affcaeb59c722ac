import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { ReduceMotion } from 'react-native-reanimated';

import { useTyping } from '../../contexts/KeypadContext';
import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import { Keys } from './Keys';

const RETRY_MS = 150;

/**
 * The keypad over a screen, which leaves room for it. It has no backdrop, so nothing is dimmed,
 * and cannot be dragged, so a sliding tap stays a tap.
 */
export function KeypadSheet() {
  const hand = useAppState((state) => state.settings.hand);
  const { keypadHeight, width, innerWidth, controlsWidth, twoPanes } = useMetrics();
  const across = !twoPanes ? 0.5 : hand === 'left' ? 0 : 1;
  const marginLeft = (width - innerWidth) / 2 + (innerWidth - controlsWidth) * across;

  return (
    <BottomSheet
      index={-1}
      // Otherwise it sits in a clipping box that a browser scrolls when a key takes focus.
      detached
      style={{ width: controlsWidth, marginLeft }}
      snapPoints={[keypadHeight]}
      // It never slides: a quick tap on a moving keypad could land on the wrong key.
      overrideReduceMotion={ReduceMotion.Always}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <WhileTyping />
    </BottomSheet>
  );
}

/** Opens and closes the sheet from inside it, because the sheet itself is slow to re-render. */
function WhileTyping() {
  const { expand, close, animatedIndex } = useBottomSheet();
  const typing = useTyping();
  useEffect(() => {
    if (!typing) return;
    // The sheet ignores a request made before it has measured itself, as just after launch.
    const retry = setInterval(
      () => (animatedIndex.get() > -1 ? clearInterval(retry) : expand()),
      RETRY_MS,
    );
    expand();
    return () => {
      clearInterval(retry);
      close();
    };
  }, [typing, expand, close, animatedIndex]);
  return typing && <Keys />;
}
