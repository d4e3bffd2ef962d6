import { divIcon } from 'leaflet';
import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import { View } from 'react-native';

import { AppText } from '../../../src/components';
import {
  MARKER_ANIMATION_MS,
  MARKER_SIZE,
  type MapMarkerProps,
} from '../../../src/services/mapAdapter';
import { createThemedStyles, radii, spacing, useTheme } from '../../../src/theme';
import { createMarkerSvg } from '../../markers/markerSvg';
import { useInterpolatedPosition } from './useInterpolatedPosition';

const CAPTION_WIDTH = 124;

export function PreviewMarker({
  kind,
  position,
  heading = 0,
  opacity = 1,
  caption,
  accessibilityLabel,
  onPress,
}: MapMarkerProps): ReactElement {
  const styles = useStyles();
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
          {caption ? (
            <View style={styles.captionFrame}>
              <AppText variant="pill" color="onInverse" numberOfLines={1} style={styles.caption}>
                {caption}
              </AppText>
            </View>
          ) : null}
        </>,
        element,
      )}
    </Marker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  captionFrame: {
    position: 'absolute',
    top: MARKER_SIZE - spacing.sm,
    left: (MARKER_SIZE - CAPTION_WIDTH) / 2,
    width: CAPTION_WIDTH,
    alignItems: 'center',
  },
  caption: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.inverse,
  },
}));
