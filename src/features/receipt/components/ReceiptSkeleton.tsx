import type { ReactElement } from 'react';

import { ScrollContent, Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';

const SECTION_HEIGHTS = [140, 176, 104, 132];

export function ReceiptSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <SkeletonGroup>
        {SECTION_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} radius={radii.card} />
        ))}
      </SkeletonGroup>
    </ScrollContent>
  );
}
