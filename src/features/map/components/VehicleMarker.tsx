import type { ReactElement } from 'react';

import type { DriverKind, Position } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';

const MARKER_KINDS = {
  driver: { own: 'ownCar', other: 'car' },
  partner: { own: 'ownCourier', other: 'courier' },
} as const;

const STALE_OPACITY = 0.45;

type Props = {
  position: Position;
  accessibilityLabel: string;
  kind?: DriverKind;
  isOwn?: boolean;
  isStale?: boolean;
  caption?: string;
  onPress?: () => void;
};

export function VehicleMarker({
  kind = 'driver',
  isOwn,
  isStale,
  ...markerProps
}: Props): ReactElement {
  const { map } = useAdapters();
  return (
    <map.Marker
      {...markerProps}
      kind={MARKER_KINDS[kind][isOwn ? 'own' : 'other']}
      heading={markerProps.position.heading}
      opacity={isStale ? STALE_OPACITY : 1}
    />
  );
}
