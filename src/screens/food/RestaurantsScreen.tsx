import type { ReactElement } from 'react';

import { EmptyView, OfflineBanner, ScrollContent } from '../../components';
import { useDeliveryAddress } from '../../features/address/useDeliveryAddress';
import { CartShortcut } from '../../features/cart/components/CartShortcut';
import { NearbyRestaurants } from '../../features/restaurant/components/NearbyRestaurants';
import { RestaurantsHeader } from '../../features/restaurant/components/RestaurantsHeader';
import { RestaurantsSkeleton } from '../../features/restaurant/components/RestaurantsSkeleton';
import { useSearchText } from '../../features/search/useSearchText';
import { t } from '../../i18n';
import type { ScreenProps } from '../screenProps';

export function RestaurantsScreen({ navigation }: ScreenProps<'Restaurants'>): ReactElement {
  const { address, isLocating } = useDeliveryAddress();
  const { text, setText, query = '' } = useSearchText();

  function openAddressSearch(): void {
    navigation.navigate('AddressSearch', { field: 'foodDrop' });
  }

  return (
    <>
      <RestaurantsHeader
        addressText={address?.text}
        searchText={text}
        action={<CartShortcut />}
        onAddressPress={openAddressSearch}
        onSearchTextChange={setText}
      />
      <OfflineBanner />
      {address ? (
        <NearbyRestaurants
          position={address}
          query={query}
          onQueryChange={setText}
          onAddressPress={openAddressSearch}
        />
      ) : (
        <ScrollContent>
          {isLocating ? (
            <RestaurantsSkeleton hasCircles />
          ) : (
            <EmptyView
              illustration="pin"
              title={t('food.restaurants.noAddressTitle')}
              message={t('food.restaurants.noAddressMessage')}
              action={{ label: t('food.chooseAddress'), onPress: openAddressSearch }}
            />
          )}
        </ScrollContent>
      )}
    </>
  );
}
