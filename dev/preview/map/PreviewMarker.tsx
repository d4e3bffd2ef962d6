import { divIcon } from 'leaflet';
import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

import {
  MARKER_ANIMATION_MS,
  MARKER_SIZE,
  type MapMarkerProps,
} from '../../../src/services/mapAdapter';
import { useTheme } from '../../../src/theme';
import { createMarkerSvg } from '../../markers/markerSvg';
import { MarkerCaption } from './MarkerCaption';
import { useInterpolatedPosition } from './useInterpolatedPosition';

export function PreviewMarker({
  kind,
  position,
  heading = 0,
  opacity = 1,
  caption,
  accessibilityLabel,
  onPress,
}: MapMarkerProps): ReactElement {
  const { hue } = useTheme();
  const [element] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    divIcon({ html: element, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] }),
  );
  const isStop = kind === 'pickup' || kind === 'drop';

  return (
    <Marker
      icon={icon}
      position={useInterpolatedPosition(position, MARKER_ANIMATION_MS)}
      zIndexOffset={isStop ? 0 : 1000}
      keyboard={false}
      eventHandlers={{ click: () => onPress?.() }}
    >
      {createPortal(
        <>
          <img
            alt={accessibilityLabel}
            role={onPress && 'button'}
            src={`data:image/svg+xml,${encodeURIComponent(createMarkerSvg(kind, hue))}`}
            style={{ display: 'block', opacity, rotate: `${heading}deg` }}
          />
          {caption ? <MarkerCaption text={caption} position={position} /> : null}
        </>,
        element,
      )}
    </Marker>
  );
}
