import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../theme';

export function ConversationSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="60%" height={44} radius={radii.tile} />
      <Column align="flex-end">
        <Skeleton width="45%" height={44} radius={radii.tile} />
      </Column>
      <Skeleton width="35%" height={44} radius={radii.tile} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
});
