import type { ComponentType, ReactNode } from 'react';

export type MapPoint = { lat: number; lng: number };

export type MapBounds = { south: number; west: number; north: number; east: number };

export type MapViewProps = {
  /** The area to show before the map is ready to fit `bounds`. */
  initialBounds: MapBounds;
  /** The camera fits each new value between the insets. Undefined leaves the camera where it is. */
  bounds: MapBounds | undefined;
  /** Height in points of the controls that cover the top edge. */
  topInset: number;
  /** Height in points of the sheet that covers the bottom edge. */
  bottomInset: number;
  isInteractive: boolean;
  onUserPan: () => void;
  /** Called with the point midway between the insets each time the camera stops. */
  onCenterChange?: (center: MapPoint) => void;
  children?: ReactNode;
};

export type MarkerKind = 'pickup' | 'drop' | 'car' | 'ownCar' | 'courier' | 'ownCourier';

export type MapMarkerProps = {
  kind: MarkerKind;
  /** The marker moves to each new value over `MARKER_ANIMATION_MS`. */
  position: MapPoint;
  /** Degrees clockwise from north. */
  heading?: number;
  opacity?: number;
  /** Text shown next to the marker. */
  caption?: string;
  accessibilityLabel: string;
  onPress?: () => void;
};

export type MapLineProps = { points: MapPoint[]; color: string; width: number };

/** Markers and lines render anywhere below `View`; a later line is drawn above an earlier one. */
export type MapAdapter = {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
};

export const MARKER_ANIMATION_MS = 1000;

/** Width and height in points of every marker image. */
export const MARKER_SIZE = 48;
