import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../types';

const ANDROID = { light: AndroidHaptics.Keyboard_Tap, medium: AndroidHaptics.Long_Press };
const IMPACT = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

export const haptics: Haptics = {
  // On Android, impactAsync would need the VIBRATE permission.
  tap: (strength) =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID[strength])
      : impactAsync(IMPACT[strength]),
};
