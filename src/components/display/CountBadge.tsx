import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** Returns the accessible name of a control that shows a `CountBadge`. */
export function appendUnreadCount(label: string, count: number): string {
  return count > 0 ? t('common.unread', { label, count }) : label;
}

export function CountBadge({ count, style }: Props): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="pill" color="onAccent" maxFontSizeMultiplier={1} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 10 },
}));
