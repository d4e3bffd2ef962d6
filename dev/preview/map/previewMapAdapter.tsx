import type { ReactElement } from 'react';
import { Polyline } from 'react-leaflet';

import type { MapAdapter, MapLineProps } from '../../../src/services/mapAdapter';
import { PreviewMapView } from './PreviewMapView';
import { PreviewMarker } from './PreviewMarker';

function PreviewLine({ points, color, width }: MapLineProps): ReactElement {
  return (
    <Polyline
      positions={points}
      pathOptions={{ color, weight: width }}

      interactive={false}
    />
  );
}

export const previewMapAdapter: MapAdapter = {
  View: PreviewMapView,
  Marker: PreviewMarker,
  Line: PreviewLine,
};
