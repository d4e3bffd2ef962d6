import type { ReactElement } from 'react';

import type { Point } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';
import { useTheme } from '../../../theme';

export function RouteLine({ points }: { points: Point[] }): ReactElement {
  const { map } = useAdapters();
  const theme = useTheme();
  return (
    <>
      <map.Line points={points} color={theme.map.routeCasing} width={9} />
      <map.Line points={points} color={theme.colors.accent} width={5} />
    </>
  );
}
