import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import { useListNearbyDriversQuery, type Point } from '../../../redux/api';
import { VehicleMarker } from '../../map/components/VehicleMarker';

const POLLING_INTERVAL_MS = 10_000;

export function NearbyCars({ center: { lat, lng } }: { center: Point }): ReactElement {
  const { data } = useListNearbyDriversQuery(
    { lat, lng },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  // The cars have no identity, so a marker must not animate from one car's position to another's.
  const markers = data?.items.map((position, index) => (
    <VehicleMarker
      key={`${index}:${position.lat},${position.lng}`}
      position={position}
      accessibilityLabel={t('ride.booking.nearbyCar')}
    />
  ));
  return <>{markers}</>;
}
