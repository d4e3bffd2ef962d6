import type { ReactElement } from 'react';

import { ScrollContent, Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';

export function TrackingSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <SkeletonGroup>
        <Skeleton height={320} radius={radii.tile} />
        <Skeleton width="65%" height={28} />
        <Skeleton width="40%" height={16} />
        <Skeleton height={132} radius={radii.card} />
      </SkeletonGroup>
    </ScrollContent>
  );
}
