import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, Image, Platform, StyleSheet } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { MARKER_ANIMATION_MS, MARKER_SIZE, type MapMarkerProps } from '../mapAdapter';
import { toLatLng } from './mapCoordinates';
import { getMarkerImage } from './markerImages';
import { useMountOrder } from './useMountOrder';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * The minimum time between animation commands, and between mounting and the first. iOS drops a
 * command while an animation runs. Android has no marker to animate until the view is on the map.
 */
const COMMAND_INTERVAL_MS = MARKER_ANIMATION_MS + 100;

export function NativeMarker({
  kind,
  position,
  heading = 0,
  opacity = 1,
  caption,
  accessibilityLabel,
  onPress,
}: MapMarkerProps): ReactElement {
  const image = getMarkerImage(kind, useTheme().hue);
  const isMotionReduced = useReducedMotion();
  const mountOrder = useMountOrder();
  const markerRef = useRef<MapMarker>(null);
  // A new coordinate prop moves the marker at once, so it stays fixed while commands animate it.
  const [initialPosition] = useState(position);
  const targetRef = useRef(position);
  const nextCommandAtMsRef = useRef<number>(undefined);

  useEffect(() => {
    nextCommandAtMsRef.current ??= performance.now() + COMMAND_INTERVAL_MS;
    const hasMoved =
      position.lat !== targetRef.current.lat || position.lng !== targetRef.current.lng;
    // iOS draws no frames in the background, so an animation there would block all later ones.
    if (isMotionReduced || !hasMoved || AppState.currentState === 'background') return;

    const delayMs = Math.max(0, nextCommandAtMsRef.current - performance.now());
    const timer = setTimeout(() => {
      targetRef.current = position;
      nextCommandAtMsRef.current = performance.now() + COMMAND_INTERVAL_MS;
      markerRef.current?.animateMarkerToCoordinate(toLatLng(position), MARKER_ANIMATION_MS);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [position, isMotionReduced]);

  // A tap opens the caption. Android's showCallout throws until the marker has been added to the
  // map, which no event reports, so only iOS also opens a stop's caption by itself.
  const isStop = kind === 'pickup' || kind === 'drop';
  useEffect(() => {
    if (Platform.OS === 'ios' && isStop && caption) markerRef.current?.showCallout();
  }, [isStop, caption]);

  const sharedProps = {
    coordinate: toLatLng(isMotionReduced ? position : initialPosition),
    title: caption,
    opacity,
    accessibilityLabel,
    onPress,
  };

  // Android clips child views of a marker; Apple Maps ignores rotation and anchor.
  return Platform.OS === 'android' ? (
    <Marker
      ref={markerRef}
      {...sharedProps}
      image={image}
      anchor={CENTER_ANCHOR}
      rotation={heading}
      zIndex={mountOrder}
      tracksViewChanges={false}
      flat
    />
  ) : (
    <Marker ref={markerRef} {...sharedProps} zIndex={isStop ? 1 : 2}>
      <Image source={image} style={[styles.image, { transform: [{ rotate: `${heading}deg` }] }]} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  image: { width: MARKER_SIZE, height: MARKER_SIZE },
});
