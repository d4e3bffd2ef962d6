import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '../../theme';

/** Returns the Google Maps style for Android. Apple Maps follows `userInterfaceStyle` instead. */
export function createGoogleMapStyle(colors: Theme['map']): MapStyleElement[] {
  const geometryColors = {
    landscape: colors.land,
    poi: colors.land,
    'poi.park': colors.park,
    water: colors.water,
    'road.local': colors.roadMinor,
    'road.arterial': colors.roadMedium,
    'road.highway': colors.roadMajor,
  };
  return [
    ...Object.entries(geometryColors).map(([featureType, color]) => ({
      featureType,
      elementType: 'geometry',
      stylers: [{ color }],
    })),
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  ];
}
