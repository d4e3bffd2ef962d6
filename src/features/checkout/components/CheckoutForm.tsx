import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PressableField, ScrollContent, StackScaffold, TextField } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { cartNoteSet, selectCartNote, type CartRestaurant } from '../../../redux/slices/cartSlice';
import { useDeliveryAddress } from '../../address/useDeliveryAddress';
import { useOrderCheckout } from '../useOrderCheckout';
import { CartLinesCard } from './CartLinesCard';
import { ChangedPricesNotice } from './ChangedPricesNotice';
import { CheckoutAmounts } from './CheckoutAmounts';
import { CheckoutFooter } from './CheckoutFooter';

export function CheckoutForm({ restaurant }: { restaurant: CartRestaurant }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const note = useAppSelector(selectCartNote);
  const { address, isLocating } = useDeliveryAddress();
  const checkout = useOrderCheckout(restaurant.id, address);
  const needsAddress = !address && !isLocating;

  return (
    <StackScaffold
      title={t('food.checkout.title')}
      subtitle={restaurant.name}
      footer={<CheckoutFooter checkout={checkout} />}
    >
      <ScrollContent gap="lg">
        <ChangedPricesNotice changes={checkout.priceChanges} />
        <CartLinesCard restaurant={restaurant} checkout={checkout} />
        <PressableField
          icon="map-pin"
          label={t('food.deliverTo')}
          value={address?.text}
          placeholder={isLocating ? t('address.locating') : t('food.chooseAddress')}
          error={needsAddress ? t('food.checkout.noAddress') : undefined}
          onPress={() => navigation.navigate('AddressSearch', { field: 'foodDrop' })}
        />
        <TextField
          label={t('food.checkout.note')}
          placeholder={t('food.checkout.notePlaceholder')}
          value={note}
          maxLength={500}
          enterKeyHint="done"
          onChangeText={(text) => dispatch(cartNoteSet(text))}
        />
        <CheckoutAmounts
          quote={checkout.quote}
          isLoading={!checkout.quote && !checkout.quoteError && !needsAddress}
        />
      </ScrollContent>
    </StackScaffold>
  );
}
