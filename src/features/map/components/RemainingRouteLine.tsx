import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import type { Point } from '../../../redux/api';
import { MARKER_ANIMATION_MS } from '../../../services/mapAdapter';
import { getRemainingRoute } from '../routeGeometry';
import { RouteLine } from './RouteLine';

type Props = { points: Point[]; position: Point };

/**
 * Draws the part of `points` ahead of a marker. The line keeps its previous start while the marker
 * moves to `position`, so that no gap opens between them.
 */
export function RemainingRouteLine({ points, position }: Props): ReactElement {
  const [start] = useDebounce(position, MARKER_ANIMATION_MS, { maxWait: MARKER_ANIMATION_MS });
  return <RouteLine points={getRemainingRoute(points, start)} />;
}
