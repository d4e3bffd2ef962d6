import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import type { DriverKind, Point } from '../../../redux/api';
import { useDevicePosition } from '../../location/useDevicePosition';
import { MapCanvas } from '../../map/components/MapCanvas';
import { VehicleMarker } from '../../map/components/VehicleMarker';

/** About 550 m of latitude. */
const VIEW_RADIUS_DEGREES = 0.005;

function getSurroundingCorners({ lat, lng }: Point): Point[] {
  return [-VIEW_RADIUS_DEGREES, VIEW_RADIUS_DEGREES].map((offset) => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
}

type Props = { kind: DriverKind; isOnline: boolean; bottomInset: number };

export function OwnPositionMap({ kind, isOnline, bottomInset }: Props): ReactElement {
  const { position } = useDevicePosition({ watch: useIsFocused() });

  return (
    <MapCanvas
      fitPoints={position ? getSurroundingCorners(position) : []}
      bottomInset={bottomInset}
    >
      {position && (
        <VehicleMarker
          position={position}
          kind={kind}
          isOwn={isOnline}
          accessibilityLabel={t('driver.ownPosition')}
        />
      )}
    </MapCanvas>
  );
}
