import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapPoint } from '../../../src/services/mapAdapter';

/** Returns a position that moves linearly to each new target over `durationMs`, or jumps with reduced motion. */
export function useInterpolatedPosition({ lat, lng }: MapPoint, durationMs: number): MapPoint {
  const [position, setPosition] = useState({ lat, lng });
  const latestPosition = useRef(position);

  useEffect(() => {
    const start = latestPosition.current;
    if (start.lat === lat && start.lng === lng) return undefined;
    const startedAt = performance.now();

    let frameId = requestAnimationFrame(function drawFrame(): void {
      const progress = Math.min((performance.now() - startedAt) / durationMs, 1);
      latestPosition.current = {
        lat: start.lat + (lat - start.lat) * progress,
        lng: start.lng + (lng - start.lng) * progress,
      };
      setPosition(latestPosition.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, durationMs]);

  return useReducedMotion() ? { lat, lng } : position;
}
