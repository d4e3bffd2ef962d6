import type { ReactElement } from 'react';

import { EmptyView, ScrollContent, StackScaffold } from '../../components';
import { CheckoutForm } from '../../features/checkout/components/CheckoutForm';
import { t } from '../../i18n';
import { useAppSelector } from '../../redux/hooks';
import { selectCartRestaurant } from '../../redux/slices/cartSlice';
import type { ScreenProps } from '../screenProps';

export function CartCheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const restaurant = useAppSelector(selectCartRestaurant);
  if (restaurant) {
    return <CheckoutForm restaurant={restaurant} />;
  }
  return (
    <StackScaffold title={t('food.checkout.title')}>
      <ScrollContent>
        <EmptyView
          illustration="takeout"
          title={t('food.checkout.emptyTitle')}
          message={t('food.checkout.emptyMessage')}
          action={{
            label: t('food.checkout.browse'),
            onPress: () => navigation.popTo('Restaurants'),
          }}
        />
      </ScrollContent>
    </StackScaffold>
  );
}
