import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import type { ScreenControl } from '../types';

// A browser refuses the lock on a low battery or an insecure page; the screen then sleeps as usual.
const hold = () => activateKeepAwakeAsync().catch(() => {});
const release = () => deactivateKeepAwake().catch(() => {});

export const screen: ScreenControl = {
  hideSplash: hide,

  keepAwake() {
    void hold();
    // A browser drops the lock whenever the page is hidden.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void hold();
    });
    return () => {
      subscription.remove();
      void release();
    };
  },

  announce(text) {
    if (Platform.OS !== 'web') return AccessibilityInfo.announceForAccessibility(text);
    // react-native-web announces nothing, so public/index.html holds a live region.
    document.getElementById('announcer')?.replaceChildren(text);
  },
};
