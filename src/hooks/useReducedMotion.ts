import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated has this hook too, but asking it would load all of Reanimated before the first frame. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setReduced), []);
  return reduced;
}
