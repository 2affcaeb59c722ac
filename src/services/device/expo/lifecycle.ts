import { AppState, Platform } from 'react-native';

import type { Lifecycle } from '../types';
import { onBack } from './back';

function onWindow<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
) {
  if (Platform.OS !== 'web') return () => {};
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

export const lifecycle: Lifecycle = {
  onBackground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    const stopPageHide = onWindow('pagehide', listener);
    return () => {
      subscription.remove();
      stopPageHide();
    };
  },
  onForeignWrite: (listener) => onWindow('storage', ({ key }) => key && listener(key)),
  onBack,
  keepStorage() {
    // A page that is not on HTTPS has no `navigator.storage`.
    if (Platform.OS === 'web') navigator.storage?.persist().catch(() => {});
  },
};
