import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import MapView from 'react-native-maps';

import { useTheme } from '../../theme';
import { BOUNDS_PADDING, type MapViewProps } from '../mapAdapter';
import { createGoogleMapStyle } from './googleMapStyle';
import { toRegion } from './mapCoordinates';

// Both platforms add edgePadding to mapPadding.
const EDGE_PADDING = {
  top: BOUNDS_PADDING.vertical,
  bottom: BOUNDS_PADDING.vertical,
  left: BOUNDS_PADDING.horizontal,
  right: BOUNDS_PADDING.horizontal,
};

export function NativeMapView({
  initialBounds,
  bounds,
  topInset,
  bottomInset,
  isInteractive,
  onUserPan,
  onCenterChange,
  children,
}: MapViewProps): ReactElement {
  const { map: colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [isMapReady, setIsMapReady] = useState(false);
  // Google Maps throws when it is padded or fitted before it exists and has a size.
  const isReady = isMapReady && layout !== undefined;
  // It also throws when the padding leaves no area to fit the bounds in.
  const canFit = isReady && layout.height > topInset + bottomInset + 2 * BOUNDS_PADDING.vertical;

  useEffect(() => {
    if (!canFit || !bounds) return;
    const corners = [
      { latitude: bounds.south, longitude: bounds.west },
      { latitude: bounds.north, longitude: bounds.east },
    ];
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: EDGE_PADDING,
      animated: isInteractive,
    });
  }, [canFit, bounds, topInset, bottomInset, isInteractive]);

  async function reportCenter(): Promise<void> {
    if (!onCenterChange || !layout || !mapRef.current) return;
    const { latitude, longitude } = await mapRef.current.coordinateForPoint({
      x: layout.width / 2,
      y: (layout.height + topInset - bottomInset) / 2,
    });
    onCenterChange({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialBounds)}
      mapPadding={isReady ? { top: topInset, bottom: bottomInset, left: 0, right: 0 } : undefined}
      customMapStyle={createGoogleMapStyle(colors)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onMapReady={() => setIsMapReady(true)}
      onPanDrag={isInteractive ? onUserPan : undefined}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onUserPan()}
      onRegionChangeComplete={() => void reportCenter()}
    >
      {isReady && children}
    </MapView>
  );
}
