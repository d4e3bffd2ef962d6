import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Surface } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../redux/hooks';
import { cartLineSet, type CartRestaurant } from '../../../redux/slices/cartSlice';
import { useMenuItems } from '../useMenuItems';
import type { OrderCheckout } from '../useOrderCheckout';
import { CartLineRow } from './CartLineRow';

type Props = { restaurant: CartRestaurant; checkout: OrderCheckout };

export function CartLinesCard({ restaurant, checkout }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const items = useMenuItems(restaurant.id, checkout);
  const { lines, priceChanges, unavailableLines } = checkout;

  return (
    <Surface padding="md" gap="md">
      {lines.map((line) => (
        <CartLineRow
          key={line.menuItemId}
          line={line}
          imageUrl={items.get(line.menuItemId)?.imageUrl}
          newPrice={priceChanges.find(({ menuItemId }) => menuItemId === line.menuItemId)?.newPrice}
          isUnavailable={unavailableLines.includes(line)}
          onQuantityChange={(qty) => dispatch(cartLineSet({ restaurant, line: { ...line, qty } }))}
        />
      ))}
      <Button
        variant="soft"
        size="compact"
        icon="plus"
        label={t('food.checkout.addMore')}
        onPress={() => navigation.navigate('Menu', { restaurantId: restaurant.id }, { pop: true })}
      />
    </Surface>
  );
}
