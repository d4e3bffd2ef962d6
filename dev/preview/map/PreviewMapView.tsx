import 'leaflet/dist/leaflet.css';

import type { LatLngBoundsLiteral, Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { MapContainer } from 'react-leaflet';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapBounds, MapViewProps } from '../../../src/services/mapAdapter';
import { calculateBoundsPadding } from '../../../src/services/mapPadding';
import { useTheme } from '../../../src/theme';
import { BasemapLayer } from './BasemapLayer';

function toLeafletBounds({ south, west, north, east }: MapBounds): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}

export function PreviewMapView({
  initialBounds,
  bounds,
  topInset,
  bottomInset,
  isInteractive,
  onUserPan,
  onCenterChange,
  children,
}: MapViewProps): ReactElement {
  const { map: colors } = useTheme();
  const [map, setMap] = useState<LeafletMap | null>(null);
  // The height is 0 while another screen of the stack covers the map.
  const [height, setHeight] = useState(0);
  const isAnimated = !useReducedMotion() && isInteractive;

  useEffect(() => {
    if (!map) return undefined;
    const layer = new BasemapLayer(colors).addTo(map);
    return () => void layer.remove();
  }, [map, colors]);

  useEffect(() => {
    if (!map || height === 0) return;
    map.invalidateSize({ pan: false });
    const visibleHeight = height - topInset - bottomInset;
    if (visibleHeight <= 0 || !bounds) return;
    const { horizontal, vertical } = calculateBoundsPadding(visibleHeight);
    map.flyToBounds(toLeafletBounds(bounds), {
      paddingTopLeft: [horizontal, topInset + vertical],
      paddingBottomRight: [horizontal, bottomInset + vertical],
      animate: isAnimated,
      duration: 0.5,
    });
  }, [map, height, bounds, topInset, bottomInset, isAnimated]);

  useEffect(() => {
    if (!map) return undefined;
    const handlers = {
      dragstart: onUserPan,
      dblclick: onUserPan,
      moveend: (): void => {
        const { x, y } = map.getSize();
        const { lat, lng } = map
          .containerPointToLatLng([x / 2, (y + topInset - bottomInset) / 2])
          .wrap();
        onCenterChange?.({ lat, lng });
      },
    };
    map.on(handlers);
    map.getContainer().addEventListener('wheel', onUserPan);
    return () => {
      map.off(handlers);
      map.getContainer().removeEventListener('wheel', onUserPan);
    };
  }, [map, topInset, bottomInset, onUserPan, onCenterChange]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MapContainer
        ref={setMap}
        style={{ flex: 1, background: 'none', pointerEvents: isInteractive ? 'auto' : 'none' }}
        bounds={toLeafletBounds(initialBounds)}
        minZoom={9}
        maxZoom={18}
        zoomSnap={0}
        fadeAnimation={false}
        zoomControl={false}
        attributionControl={false}
        keyboard={false}
      >
        {children}
      </MapContainer>
    </View>
  );
}
