import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MOVE_MS } from './camera';

/** How long a move of the map takes on a phone: no time where the system asks for reduced motion. */
export function useMoveDuration(): number {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return isReduced ? 0 : MOVE_MS;
}
