import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import type { Offer } from '../../../redux/api';
import { getDrop, getPickup } from '../../job/jobStops';
import { useDevicePosition } from '../../location/useDevicePosition';
import { TripMap } from '../../map/components/TripMap';
import { VehicleMarker } from '../../map/components/VehicleMarker';
import { useRoutePoints } from '../../map/useRoutePoints';

type Props = { offer: Offer; bottomInset: number };

export function OfferMap({ offer, bottomInset }: Props): ReactElement {
  const { position } = useDevicePosition({ watch: true });
  const pickup = getPickup(offer);
  const drop = getDrop(offer);
  const routePoints = useRoutePoints(pickup, drop);

  return (
    <TripMap
      pickup={pickup}
      drop={drop}
      routePoints={routePoints}
      extraFitPoints={position && [position]}
      bottomInset={bottomInset}
      isInteractive={false}
    >
      {position && (
        <VehicleMarker
          position={position}
          kind={offer.type === 'ride' ? 'driver' : 'partner'}
          isOwn
          accessibilityLabel={t('driver.ownPosition')}
        />
      )}
    </TripMap>
  );
}
