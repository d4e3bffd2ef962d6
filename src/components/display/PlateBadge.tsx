import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';

export function PlateBadge({ plate }: { plate: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="button" numberOfLines={1} style={styles.plate}>
        {plate}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  plate: { fontSize: 13, letterSpacing: 0.5 },
}));
