import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RouteStops } from '../../../components';
import { t } from '../../../i18n';
import type { TripAddresses } from '../useTripAddresses';

type Props = { addresses: TripAddresses; variant?: 'muted' | 'outlined' };

export function TripAddressCard({ addresses, variant }: Props): ReactElement {
  const navigation = useNavigation();
  const { type, pickup, drop, isLocating } = addresses;
  const pickupTitle = pickup?.text ?? t(isLocating ? 'address.locating' : 'address.choosePickup');
  const dropTitle = drop?.text ?? t('address.chooseDrop');

  return (
    <RouteStops
      variant={variant}
      pickup={{
        label: `${t('address.pickup')}: ${pickupTitle}`,
        title: pickupTitle,
        isPlaceholder: !pickup,
        onPress: () => navigation.navigate('AddressSearch', { field: `${type}Pickup` }),
      }}
      drop={{
        label: `${t('address.drop')}: ${dropTitle}`,
        title: dropTitle,
        isPlaceholder: !drop,
        onPress: () => navigation.navigate('AddressSearch', { field: `${type}Drop` }),
      }}
    />
  );
}
