import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CircleButton } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import { selectCartLines } from '../../../redux/slices/cartSlice';
import { countItems } from '../../job/orderLines';

export function CartShortcut(): ReactElement {
  const navigation = useNavigation();
  const lines = useAppSelector(selectCartLines);
  return (
    <CircleButton
      variant="glass"
      icon="shopping-bag"
      label={t('food.restaurants.cart')}
      badgeCount={countItems(lines)}
      onPress={() => navigation.navigate('Checkout')}
    />
  );
}
