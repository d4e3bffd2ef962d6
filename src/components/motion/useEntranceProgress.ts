import { useEffect } from 'react';
import { useSharedValue, withDelay, withSpring, type SharedValue } from 'react-native-reanimated';

type Options = {
  delayMs?: number;
  /** 1 does not overshoot; lower values bounce. */
  dampingRatio?: number;
};

/** Returns a value that springs from 0 to 1 after mounting, or jumps with reduced motion. */
export function useEntranceProgress({
  delayMs = 0,
  dampingRatio = 1,
}: Options = {}): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, { duration: 320, dampingRatio })));
  }, [progress, delayMs, dampingRatio]);
  return progress;
}
