import type { ReactElement } from 'react';

import type { Point } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';
import { useTheme } from '../../../theme';
import { getDisplayPoints } from '../routeGeometry';

export function RouteLine({ points }: { points: Point[] }): ReactElement {
  const { map } = useAdapters();
  const theme = useTheme();
  const displayPoints = getDisplayPoints(points);
  return (
    <>
      <map.Line points={displayPoints} color={theme.map.routeCasing} width={9} />
      <map.Line points={displayPoints} color={theme.colors.accent} width={5} />
    </>
  );
}
