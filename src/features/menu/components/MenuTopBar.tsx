import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BackButton, Row } from '../../../components';
import type { Restaurant } from '../../../redux/api';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { BackgroundFade } from '../../restaurant/components/BackgroundFade';
import { RestaurantCover } from '../../restaurant/components/RestaurantCover';

/** Height of the part of the cover that extends below the bar, behind the list. */
export const COVER_OVERFLOW = 132;

const BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.lg;

export const COVER_HEIGHT = BAR_HEIGHT + COVER_OVERFLOW;

type Props = { restaurant: Restaurant; scrollOffset: SharedValue<number> };

/** The back button over the cover. Scrolling replaces the cover with the restaurant's name. */
export function MenuTopBar({ restaurant, scrollOffset }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const coverStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [COVER_OVERFLOW / 2, COVER_OVERFLOW], [1, 0], 'clamp'),
    transform: [{ translateY: -Math.max(scrollOffset.get(), 0) }],
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - COVER_OVERFLOW, [0, spacing.xl], [0, 1], 'clamp'),
  }));

  return (
    <View style={{ paddingTop: insets.top }}>
      <Animated.View style={[styles.cover, coverStyle]}>
        <RestaurantCover restaurant={restaurant} height={insets.top + COVER_HEIGHT} />
      </Animated.View>
      {/* Keeps the status bar legible over any photo. */}
      <BackgroundFade edge="top" height={insets.top + spacing.xxl} />
      <Row style={styles.bar}>
        <BackButton variant="floating" />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <AppText variant="section" numberOfLines={1}>
            {restaurant.name}
          </AppText>
        </Animated.View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: { height: BAR_HEIGHT, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
