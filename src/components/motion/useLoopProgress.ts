import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that runs from 0 to 1 every `durationMs`, or stays 0 with reduced motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
  }, [progress, durationMs, isMotionReduced]);
  return progress;
}
