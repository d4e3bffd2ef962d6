import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { addressDraftSet } from '../../../redux/slices/addressDraftsSlice';
import { cartReplaced, selectCartRestaurant } from '../../../redux/slices/cartSlice';
import { getDrop } from '../../job/jobStops';
import { ClearCartSheet } from './ClearCartSheet';

type Props = { job: Job; label?: string };

/**
 * Copies a past order into the cart at its old prices and opens Checkout, which reports the items
 * that have changed or are gone.
 */
export function OrderAgainButton({
  job,
  label = t('food.orderAgain'),
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const cartRestaurant = useAppSelector(selectCartRestaurant);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!job.food) {
    return null;
  }
  const { restaurantId: id, restaurantName: name, lines, note = '' } = job.food;

  function repeatOrder(): void {
    setIsConfirming(false);
    dispatch(cartReplaced({ restaurant: { id, name }, lines, note }));
    dispatch(addressDraftSet({ field: 'foodDrop', address: getDrop(job) }));
    navigation.navigate('Checkout');
  }

  return (
    <>
      <Button
        icon="repeat"
        label={label}
        onPress={() => (cartRestaurant ? setIsConfirming(true) : repeatOrder())}
      />
      <ClearCartSheet
        visible={isConfirming}
        message={t('food.clearCart.replaceMessage')}
        onConfirm={repeatOrder}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
