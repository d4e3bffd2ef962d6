import type { ReactElement } from 'react';

import { Column, Divider, Row, Skeleton, SkeletonGroup, Surface } from '../../../components';
import { radii } from '../../../theme';

export function FleetDriverSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Surface gap="md">
        <Column align="center">
          <Skeleton width={72} height={72} radius={radii.full} />
          <Skeleton width="50%" height={22} />
          <Skeleton width="65%" height={12} />
        </Column>
        <Divider />
        <Row justify="space-between">
          <Skeleton width="28%" height={40} />
          <Skeleton width="28%" height={40} />
          <Skeleton width="28%" height={40} />
        </Row>
      </Surface>
      <Skeleton width="25%" height={18} />
      <Skeleton height={132} radius={radii.card} />
      <Skeleton width="25%" height={18} />
      <Skeleton height={180} radius={radii.card} />
    </SkeletonGroup>
  );
}
