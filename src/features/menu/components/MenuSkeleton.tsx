import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  Column,
  MapTopBar,
  Row,
  Skeleton,
  SkeletonRows,
  Surface,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { COVER_HEIGHT } from './MenuTopBar';

export function MenuSkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Skeleton height={insets.top + COVER_HEIGHT} radius={0} />
      <Column gap="lg" style={styles.content}>
        <Surface gap="md">
          <Skeleton width="55%" height={24} />
          <Skeleton width="80%" height={14} />
        </Surface>
        <Row gap="sm">
          {[84, 72, 96].map((width) => (
            <Skeleton key={width} width={width} height={38} radius={radii.full} />
          ))}
        </Row>
        <SkeletonRows count={6} />
      </Column>
      <MapTopBar>
        <BackButton variant="floating" />
      </MapTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { marginTop: -spacing.xxl, paddingHorizontal: spacing.lg },
});
