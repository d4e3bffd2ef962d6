import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';

import type { Point } from '../../../redux/api';
import { MARKER_ANIMATION_MS } from '../../../services/mapAdapter';
import { getRemainingRoute } from '../routeGeometry';
import { RouteLine } from './RouteLine';

type Props = { points: Point[]; position: Point };

/**
 * Draws the part of `points` ahead of a marker. The line keeps its previous start while the marker
 * moves to `position`, so that no gap opens between them. With reduced motion, both jump at once.
 */
export function RemainingRouteLine({ points, position }: Props): ReactElement {
  const [delayedPosition, { cancel }] = useDebounce(position, MARKER_ANIMATION_MS, {
    maxWait: MARKER_ANIMATION_MS,
  });
  useEffect(() => cancel, [cancel]);
  const start = useReducedMotion() ? position : delayedPosition;
  return <RouteLine points={getRemainingRoute(points, start)} />;
}
