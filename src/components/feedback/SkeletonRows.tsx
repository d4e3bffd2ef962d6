import type { ReactElement } from 'react';

import { radii } from '../../theme';
import { Column, Row } from '../layout/Flex';
import { Surface } from '../layout/Surface';
import { Skeleton, SkeletonGroup } from './Skeleton';

export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Surface key={index}>
          <Row>
            <Skeleton width={52} height={52} radius={radii.control} />
            <Column flex gap="sm">
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        </Surface>
      ))}
    </SkeletonGroup>
  );
}
