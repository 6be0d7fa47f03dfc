import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme';

/** Returns a shared value that eases to `target`. With Reduce Motion, Reanimated jumps instead. */
export function useAnimatedNumber(target) {
  const sharedValue = useSharedValue(target);

  useEffect(() => {
    sharedValue.set(withTiming(target, { duration: MOTION_DURATION_MS }));
  }, [sharedValue, target]);

  return sharedValue;
}
