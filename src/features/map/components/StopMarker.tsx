import { useMemo, type ReactElement } from 'react';

import { t } from '../../../i18n';
import type { Point } from '../../../redux/api';
import { useAdapters } from '../../../services/AdaptersContext';

type Props = { kind: 'pickup' | 'drop'; position: Point; caption?: string };

export function StopMarker({ kind, position: { lat, lng }, caption }: Props): ReactElement {
  const { map } = useAdapters();
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  return (
    <map.Marker
      kind={kind}
      position={position}
      caption={caption}
      accessibilityLabel={t(`address.marker.${kind}`)}
    />
  );
}
