import type { ReactElement } from 'react';

import { Column, MapPanel, Row, Skeleton, SkeletonGroup } from '../../../components';
import { CONTROL_HEIGHT, radii, useTheme } from '../../../theme';

export function TrackingSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <Column flex style={{ backgroundColor: colors.border }}>
      <MapPanel>
        <SkeletonGroup>
          <Row>
            <Column flex gap="sm">
              <Skeleton width="80%" height={24} />
              <Skeleton width="50%" height={12} />
            </Column>
            <Skeleton width={58} height={54} radius={radii.card} />
          </Row>
          <Skeleton height={6} />
          <Skeleton height={132} radius={radii.card} />
          <Skeleton height={CONTROL_HEIGHT} radius={radii.full} />
        </SkeletonGroup>
      </MapPanel>
    </Column>
  );
}
