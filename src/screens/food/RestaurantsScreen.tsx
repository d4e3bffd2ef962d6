import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import { EmptyView, OfflineBanner, ScrollContent } from '../../components';
import { useDeliveryAddress } from '../../features/address/useDeliveryAddress';
import { CartShortcut } from '../../features/cart/components/CartShortcut';
import { NearbyRestaurants } from '../../features/restaurant/components/NearbyRestaurants';
import { RestaurantsHeader } from '../../features/restaurant/components/RestaurantsHeader';
import { RestaurantsSkeleton } from '../../features/restaurant/components/RestaurantsSkeleton';
import { t } from '../../i18n';
import type { ScreenProps } from '../screenProps';

const SEARCH_DEBOUNCE_MS = 250;

export function RestaurantsScreen({ navigation }: ScreenProps<'Restaurants'>): ReactElement {
  const { address, isLocating } = useDeliveryAddress();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);

  function openAddressSearch(): void {
    navigation.navigate('AddressSearch', { field: 'foodDrop' });
  }

  return (
    <>
      <RestaurantsHeader
        addressText={address?.text}
        searchText={searchText}
        action={<CartShortcut />}
        onAddressPress={openAddressSearch}
        onSearchTextChange={setSearchText}
      />
      <OfflineBanner />
      {address ? (
        <NearbyRestaurants
          position={address}
          query={query}
          onQueryChange={setSearchText}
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
