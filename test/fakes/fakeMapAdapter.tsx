import { View } from 'react-native';

import type { MapAdapter } from '../../src/services/mapAdapter';

/** Renders plain views that keep the adapter's props, so tests can read them and fire their events. */
export const fakeMapAdapter = {
  View: (props) => <View testID="map" {...props} />,
  Marker: (props) => <View accessible {...props} />,
  Line: (props) => <View testID="map-line" {...props} />,
} satisfies MapAdapter;
