import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Surface } from '../layout/Surface';
import { AppText } from './AppText';

type Stop = {
  title: string;
  subtitle?: string;
  /** Accessible name of a pressable stop. */
  label?: string;
  isPlaceholder?: boolean;
  onPress?: () => void;
};

type Props = { pickup: Stop; drop: Stop; variant?: 'muted' | 'outlined' };

export function RouteStops({ pickup, drop, variant = 'muted' }: Props): ReactElement {
  return (
    <Surface variant={variant} padding="xs">
      <StopRow stop={pickup} kind="pickup" />
      <StopRow stop={drop} kind="drop" />
    </Surface>
  );
}

function StopRow({ stop, kind }: { stop: Stop; kind: 'pickup' | 'drop' }): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.markerColumn}>
        <View style={[styles.connector, kind === 'drop' && styles.visibleConnector]} />
        <View style={[styles.marker, styles[kind]]} />
        <View style={[styles.connector, kind === 'pickup' && styles.visibleConnector]} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="row"
          color={stop.isPlaceholder ? 'textMuted' : 'text'}
          numberOfLines={stop.onPress ? 1 : 2}
        >
          {stop.title}
        </AppText>
        {stop.subtitle ? (
          <AppText variant="metadata" color="textMuted">
            {stop.subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
  if (!stop.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={stop.label} onPress={stop.onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  markerColumn: { alignItems: 'center', gap: spacing.xs },
  connector: { flex: 1, width: 2 },
  visibleConnector: { backgroundColor: colors.borderStrong, opacity: 0.45 },
  marker: { width: 16, height: 16, borderWidth: 5, backgroundColor: colors.surface },
  pickup: { borderRadius: radii.full, borderColor: colors.accent },
  drop: { borderRadius: 5, borderColor: colors.text },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: 6 },
}));
