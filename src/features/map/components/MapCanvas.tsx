import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircleButton, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import type { Point } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';
import { spacing } from '../../../theme';
import { useHostConfig } from '../../session/useHostConfig';
import { calculateBounds } from '../mapBounds';
import { useMapTopInset } from '../useMapTopInset';

const OFFLINE_BANNER_HEIGHT = 40;

export type MapCanvasProps = {
  /** The camera follows these points until the user pans. Empty shows the host's map center. */
  fitPoints: Point[];
  /** A new value resumes following after a pan. */
  followKey?: string;
  topInset?: number;
  bottomInset?: number;
  isInteractive?: boolean;
  onCenterChange?: (center: Point) => void;
  children?: ReactNode;
};

export function MapCanvas({
  fitPoints,
  followKey = '',
  topInset,
  bottomInset = 0,
  isInteractive = true,
  onCenterChange,
  children,
}: MapCanvasProps): ReactElement {
  const { map } = useAdapters();
  const { mapCenter } = useHostConfig();
  const defaultTopInset = useMapTopInset() + (useIsOffline() ? OFFLINE_BANNER_HEIGHT : 0);
  const [pannedKey, setPannedKey] = useState<string>();
  const isFollowing = pannedKey !== followKey;

  const { south, west, north, east } = calculateBounds(
    fitPoints.length > 0 ? fitPoints : [mapCenter],
  );
  const bounds = useMemo(() => ({ south, west, north, east }), [south, west, north, east]);

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
      <map.View
        initialBounds={bounds}
        bounds={isFollowing ? bounds : undefined}
        topInset={topInset ?? defaultTopInset}
        bottomInset={bottomInset}
        isInteractive={isInteractive}
        onUserPan={() => setPannedKey(followKey)}
        onCenterChange={onCenterChange}
      >
        {children}
      </map.View>
      {isFollowing ? null : (
        <View style={[styles.recenter, { bottom: bottomInset + spacing.md }]}>
          <CircleButton
            variant="floating"
            icon="crosshair"
            label={t('address.recenter')}
            onPress={() => setPannedKey(undefined)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A native map consumes touches, which would stop the list around it from scrolling.
  inert: { pointerEvents: 'none' },
  recenter: { position: 'absolute', right: spacing.lg },
});
