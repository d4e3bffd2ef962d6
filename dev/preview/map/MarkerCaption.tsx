import { useReducer, type ReactElement } from 'react';
import { useMapEvent } from 'react-leaflet';

import { AppText } from '../../../src/components';
import { MARKER_SIZE, type MapPoint } from '../../../src/services/mapAdapter';
import { createThemedStyles, radii, spacing } from '../../../src/theme';

type Props = { text: string; position: MapPoint };

/** A label below a marker. The closer the marker is to an edge, the more the label shifts inward. */
export function MarkerCaption({ text, position }: Props): ReactElement {
  const styles = useStyles();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const map = useMapEvent('move', forceRender);
  const xRatio = map.latLngToContainerPoint(position).x / map.getSize().x;

  return (
    <div
      style={{
        position: 'absolute',
        top: MARKER_SIZE - spacing.sm,
        left: '50%',
        display: 'flex',
        translate: `clamp(-90%, ${-100 * xRatio}%, -10%)`,
      }}
    >
      <AppText variant="pill" color="onInverse" numberOfLines={1} style={styles.caption}>
        {text}
      </AppText>
    </div>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: {
    maxWidth: 200,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.inverse,
  },
}));
