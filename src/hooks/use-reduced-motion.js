import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);

    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
