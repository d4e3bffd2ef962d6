import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Touchable } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import { selectCartLines, selectCartRestaurant } from '../../../redux/slices/cartSlice';
import { CONTROL_HEIGHT, createThemedStyles, radii, spacing } from '../../../theme';
import { calculateSubtotal, countItems } from '../../job/orderLines';
import { BackgroundFade } from '../../restaurant/components/BackgroundFade';

/** Bottom padding, above the safe area, that keeps scrolled content clear of the button. */
export const CART_BUTTON_INSET = CONTROL_HEIGHT + spacing.xl;

/** Opens Checkout. Renders nothing unless the cart holds items of `restaurantId`. */
export function FloatingCartButton({
  restaurantId,
}: {
  restaurantId: string;
}): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const restaurant = useAppSelector(selectCartRestaurant);
  const lines = useAppSelector(selectCartLines);
  if (restaurant?.id !== restaurantId) {
    return null;
  }

  const count = countItems(lines);
  const subtotal = formatMinorUnits(calculateSubtotal(lines));
  return (
    <>
      <BackgroundFade edge="bottom" height={insets.bottom + CART_BUTTON_INSET + spacing.lg} />
      <Touchable
        label={[t('food.menu.viewCart'), t('job.itemCount', { count }), subtotal].join(', ')}
        style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
        onPress={() => navigation.navigate('Checkout', undefined, { pop: true })}
      >
        <View style={styles.count}>
          <AppText variant="button" color="accent">
            {count}
          </AppText>
        </View>
        <AppText variant="button" color="onAccent" style={styles.label}>
          {t('food.menu.viewCart')}
        </AppText>
        <AppText variant="button" color="onAccent">
          {subtotal}
        </AppText>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 10,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  count: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.onAccent,
  },
  label: { flex: 1 },
}));
