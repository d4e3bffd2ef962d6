import type { ReactElement } from 'react';

import { Row, ScrollContent, Skeleton, SkeletonRows } from '../../../components';
import { MIN_TOUCH_SIZE, radii } from '../../../theme';

export function MenuSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton height={160} radius={radii.card} />
      <Row gap="sm">
        {[84, 72, 96].map((width) => (
          <Skeleton key={width} width={width} height={MIN_TOUCH_SIZE} radius={radii.full} />
        ))}
      </Row>
      <SkeletonRows count={5} />
    </ScrollContent>
  );
}
