import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type LayoutRectangle } from 'react-native';
import MapView from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import type { MapViewProps } from '../mapAdapter';
import { calculateBoundsPadding } from '../mapPadding';
import { createGoogleMapStyle } from './googleMapStyle';
import { toRegion } from './mapCoordinates';

/**
 * Android runs a frame's commands before its prop updates, and a new `mapPadding` cancels a camera
 * animation. The delay lets the padding apply first.
 */
const FIT_DELAY_MS = 100;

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
  const [mapKey, setMapKey] = useState(0);
  // Apple Maps adds the part of the safe area insets that the map overlaps to `mapPadding`.
  const [systemPadding, setSystemPadding] = useState({ top: 0, bottom: 0 });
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
    // Both platforms add edgePadding to mapPadding.
    const edgePadding = { top: vertical, bottom: vertical, left: horizontal, right: horizontal };
    const timer = setTimeout(
      () => mapRef.current?.fitToCoordinates(corners, { edgePadding, animated: isInteractive }),
      FIT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [visibleHeight, bounds, isInteractive]);

  // Android repeats the event when a covered screen returns. That map has restored removed
  // children, and each marker at its first position, so a new map replaces it.
  function handleMapReady(): void {
    if (isMapReady) {
      setIsMapReady(false);
      setMapKey(mapKey + 1);
    } else {
      setIsMapReady(true);
    }
  }

  async function reportCenter(): Promise<void> {
    if (!onCenterChange || !layout || !mapRef.current) return;
    const { latitude, longitude } = await mapRef.current.coordinateForPoint({
      x: layout.width / 2,
      y: (layout.height + topInset - bottomInset) / 2,
    });
    onCenterChange({ lat: latitude, lng: longitude });
  }

  const mapPadding = {
    top: Math.max(0, topInset - systemPadding.top),
    bottom: Math.max(0, bottomInset - systemPadding.bottom),
    left: 0,
    right: 0,
  };

  return (
    <>
      {Platform.OS === 'ios' && (
        <SafeAreaListener
          style={StyleSheet.absoluteFill}
          onChange={({ insets }) => setSystemPadding(insets)}
        />
      )}
      <MapView
        key={mapKey}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(initialBounds)}
        mapPadding={isReady ? mapPadding : undefined}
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
        onMapReady={handleMapReady}
        onPanDrag={isInteractive ? onUserPan : undefined}
        onRegionChangeStart={(_, { isGesture }) => isGesture && onUserPan()}
        onRegionChangeComplete={() => void reportCenter()}
      >
        {isReady && children}
      </MapView>
    </>
  );
}
