import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Surface } from '../../../components';
import type { SavedAddressInput } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';
import { MapCanvas } from '../../map/components/MapCanvas';

export function PlacesMap({ places }: { places: SavedAddressInput[] }): ReactElement {
  const { map } = useAdapters();
  const { height } = useWindowDimensions();
  return (
    <Surface padding="none" style={{ height: height * 0.3 }}>
      <MapCanvas fitPoints={places} topInset={0} isInteractive={false}>
        {places.map((place, index) => (
          <map.Marker
            key={index}
            kind="pickup"
            position={place}
            caption={place.label}
            accessibilityLabel={place.text}
          />
        ))}
      </MapCanvas>
    </Surface>
  );
}
