import { useState, type ReactElement } from 'react';

import { AppText, BackButton, Column, MapPanel, MapTopBar } from '../../components';
import { TripAddressCard } from '../../features/address/components/TripAddressCard';
import { useTripAddresses } from '../../features/address/useTripAddresses';
import { DestinationSuggestions } from '../../features/booking/components/DestinationSuggestions';
import { NearbyCars } from '../../features/booking/components/NearbyCars';
import { RideOptions } from '../../features/booking/components/RideOptions';
import { RideRequestFooter } from '../../features/booking/components/RideRequestFooter';
import { useRideBooking } from '../../features/booking/useRideBooking';
import { getRouteSummary } from '../../features/job/jobLabels';
import { LocationAccessNotice } from '../../features/location/components/LocationAccessNotice';
import { TripMap } from '../../features/map/components/TripMap';
import { t } from '../../i18n';
import type { ScreenProps } from '../screenProps';

export function RideBookingScreen({ route }: ScreenProps<'RideBooking'>): ReactElement {
  const addresses = useTripAddresses('ride');
  const booking = useRideBooking(addresses, route.params?.rideClass);
  const [panelHeight, setPanelHeight] = useState(0);
  const { pickup, drop } = addresses;
  const { quote } = booking;

  return (
    <Column flex>
      <TripMap
        pickup={pickup}
        drop={drop}
        routePoints={quote?.points}
        dropCaption={quote && getRouteSummary(quote)}
        bottomInset={panelHeight}
      >
        {pickup ? <NearbyCars center={pickup} /> : null}
      </TripMap>
      <MapTopBar>
        <BackButton variant="floating" />
      </MapTopBar>
      <MapPanel
        maxHeightRatio={0.68}
        onHeightChange={setPanelHeight}
        footer={<RideRequestFooter addresses={addresses} booking={booking} />}
      >
        {pickup && drop ? null : <AppText variant="sheetTitle">{t('ride.booking.title')}</AppText>}
        <TripAddressCard addresses={addresses} />
        {pickup ? null : <LocationAccessNotice purpose="customer" />}
        {drop ? null : <DestinationSuggestions />}
        {pickup && drop ? <RideOptions booking={booking} /> : null}
      </MapPanel>
    </Column>
  );
}
