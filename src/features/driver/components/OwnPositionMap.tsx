import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../../i18n';
import type { DriverKind } from '../../../redux/api';
import { useDevicePosition } from '../../location/useDevicePosition';
import { MapCanvas } from '../../map/components/MapCanvas';
import { VehicleMarker } from '../../map/components/VehicleMarker';

type Props = { kind: DriverKind; isOnline: boolean; bottomInset: number };

export function OwnPositionMap({ kind, isOnline, bottomInset }: Props): ReactElement {
  const { position } = useDevicePosition({ watch: useIsFocused() });

  return (
    <MapCanvas fitPoints={position ? [position] : []} bottomInset={bottomInset}>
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
