import { useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  CircleButton,
  Column,
  Entrance,
  IllustrationTile,
  Row,
  Touchable,
  type IllustrationName,
} from '../../../components';
import { t } from '../../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { useOpenRoleHome } from '../../session/useOpenRoleHome';

type Props = {
  title: string;
  illustration: IllustrationName;
  tone: 'accent' | 'danger';
  children: ReactNode;
};

/** Floats above any screen and opens the restaurant's orders. */
export function OrderBanner({ title, illustration, tone, children }: Props): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openRoleHome = useOpenRoleHome();
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden) return null;

  return (
    <Entrance style={[styles.banner, { top: insets.top + spacing.sm, borderColor: colors[tone] }]}>
      <Row role="alert" gap="sm">
        <Touchable label={title} style={styles.link} onPress={() => openRoleHome('restaurant')}>
          <IllustrationTile name={illustration} tone={tone} />
          <Column flex gap="xs" align="flex-start">
            <AppText variant="section" color={tone}>
              {title}
            </AppText>
            {children}
          </Column>
        </Touchable>
        <CircleButton
          icon="chevron-up"
          variant="neutral"
          label={t('restaurant.orders.hideBanner')}
          onPress={() => setIsHidden(true)}
        />
      </Row>
    </Entrance>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 2,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
