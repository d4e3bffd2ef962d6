import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Surface } from '../../../components';
import type { SavedAddressInput } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';
import { MapCanvas } from '../../map/components/MapCanvas';

export function SavedAddressMap({ addresses }: { addresses: SavedAddressInput[] }): ReactElement {
  const { map } = useAdapters();
  const { height } = useWindowDimensions();
  return (
    <Surface padding="none" style={{ height: height * 0.3 }}>
      <MapCanvas fitPoints={addresses} topInset={0} isInteractive={false}>
        {addresses.map((address, index) => (
          <map.Marker
            key={index}
            kind="pickup"
            position={address}
            caption={address.label}
            accessibilityLabel={address.text}
          />
        ))}
      </MapCanvas>
    </Surface>
  );
}
