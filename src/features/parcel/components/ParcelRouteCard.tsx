import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '../../../components';
import type { Quote } from '../../../redux/api';
import { spacing } from '../../../theme';
import { TripAddressCard } from '../../address/components/TripAddressCard';
import type { TripAddresses } from '../../address/useTripAddresses';
import { TripMap } from '../../map/components/TripMap';

type Props = { addresses: TripAddresses; quote?: Quote };

export function ParcelRouteCard({ addresses, quote }: Props): ReactElement {
  return (
    <Surface padding="none">
      <View style={styles.map}>
        <TripMap
          pickup={addresses.pickup}
          drop={addresses.drop}
          routePoints={quote?.points}
          topInset={0}
          isInteractive={false}
        />
      </View>
      <View style={styles.addresses}>
        <TripAddressCard addresses={addresses} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  map: { height: 148 },
  addresses: { padding: spacing.sm },
});
