import type { LatLng, Region } from 'react-native-maps';

import type { MapBounds, MapPoint } from '../mapAdapter';

export function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
