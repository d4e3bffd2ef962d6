import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  CircleButton,
  Column,
  Entrance,
  IllustrationTile,
  Row,
  Touchable,
} from '../../../components';
import { t } from '../../../i18n';
import type { Job } from '../../../redux/api';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useOpenRoleHome } from '../../session/useOpenRoleHome';
import { AcceptCountdown } from './AcceptCountdown';

type Props = {
  /** The order that expires first. */
  order: Job;
  orderCount: number;
  receivedAtMs: number;
};

export function NewOrderBanner({ order, orderCount, receivedAtMs }: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openRoleHome = useOpenRoleHome();
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden) return null;

  const title = t('restaurant.orders.newOrderBanner', { count: orderCount });
  return (
    <Entrance style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Row role="alert" gap="sm">
        <Touchable label={title} style={styles.link} onPress={() => openRoleHome('restaurant')}>
          <IllustrationTile name="bell" />
          <Column flex gap="xs" align="flex-start">
            <AppText variant="section" color="accent">
              {title}
            </AppText>
            <AcceptCountdown
              remainingMs={order.food?.acceptWithinMs ?? 0}
              receivedAtMs={receivedAtMs}
            />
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
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
