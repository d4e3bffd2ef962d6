import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Skeleton, SkeletonGroup, Surface } from '../../../components';
import { radii, spacing } from '../../../theme';
import { CUISINE_CIRCLE_SIZE } from './CuisineCircles';
import { TILE_COVER_HEIGHT } from './RestaurantTile';

export function RestaurantsSkeleton({ hasCircles }: { hasCircles: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      {hasCircles && (
        <Row gap="sm" style={styles.circles}>
          {Array.from({ length: 7 }, (_, index) => (
            <Skeleton
              key={index}
              width={CUISINE_CIRCLE_SIZE}
              height={CUISINE_CIRCLE_SIZE}
              radius={radii.full}
            />
          ))}
        </Row>
      )}
      <Skeleton width={140} height={20} />
      {Array.from({ length: 3 }, (_, index) => (
        <Surface key={index} padding="md" gap="sm">
          <Skeleton height={TILE_COVER_HEIGHT} radius={radii.control} />
          <Skeleton width="50%" height={16} />
          <Skeleton width="75%" height={12} />
        </Surface>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  circles: { marginRight: -spacing.lg, overflow: 'hidden' },
});
