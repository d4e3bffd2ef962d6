import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { t } from '../../i18n';
import { radii, spacing, useTheme } from '../../theme';
import { useLoopProgress } from '../motion/useLoopProgress';

type SkeletonProps = { width?: DimensionValue; height: number; radius?: number };

export function Skeleton({
  width = '100%',
  height,
  radius = radii.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

type GroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pulses its skeletons together, and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ style, children }: GroupProps): ReactElement {
  const progress = useLoopProgress(1400);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.55, 1]),
  }));
  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
