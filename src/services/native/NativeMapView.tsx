import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import MapView from 'react-native-maps';

import { useTheme } from '../../theme';
import type { MapViewProps } from '../mapAdapter';
import { calculateBoundsPadding } from '../mapPadding';
import { createGoogleMapStyle } from './googleMapStyle';
import { toRegion } from './mapCoordinates';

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
  const visibleHeight = isReady ? layout.height - topInset - bottomInset : 0;

  useEffect(() => {
    if (visibleHeight <= 0 || !bounds) return;
    const { horizontal, vertical } = calculateBoundsPadding(visibleHeight);
    const corners = [
      { latitude: bounds.south, longitude: bounds.west },
      { latitude: bounds.north, longitude: bounds.east },
    ];
    mapRef.current?.fitToCoordinates(corners, {
      // Both platforms add edgePadding to mapPadding.
      edgePadding: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
      animated: isInteractive,
    });
  }, [visibleHeight, bounds, isInteractive]);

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
