import { useDevice } from '../contexts/DeviceContext';
import { useAppStore } from '../contexts/StoreContext';
import type { HapticStrength } from '../services/device/types';

/** Taps, unless haptics are off or the device has none. */
export function useHaptics() {
  const { haptics } = useDevice();
  const store = useAppStore();
  return (strength: HapticStrength) => {
    if (store.state.getState().settings.haptics) haptics.tap(strength).catch(() => {});
  };
}
