import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../contexts/DeviceContext';

/** Makes something a layer, which Android's or the browser's Back closes before those under it. */
export function useBack(close: () => void, isOpen = true) {
  const { lifecycle } = useDevice();
  const onBack = useEffectEvent(close);
  useEffect(() => (isOpen ? lifecycle.onBack(() => onBack()) : undefined), [lifecycle, isOpen]);
}
