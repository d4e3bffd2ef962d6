import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, Column, Illustration, Row } from '../../../components';
import { t } from '../../../i18n';
import { useDismissOrderAlertMutation, type Job } from '../../../redux/api';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { runAction } from '../../connection/runAction';
import { OrderLines } from '../../job/components/OrderLines';
import { getAlertMessage } from '../alertMessage';

export function CancelledOrderAlert({ order }: { order: Job }): ReactElement {
  const styles = useStyles();
  const [dismissOrderAlert, { isLoading }] = useDismissOrderAlertMutation();
  return (
    <View role="alert" style={styles.alert}>
      <Row>
        <Illustration name="warning" size={40} />
        <Column flex gap="none">
          <AppText variant="row" color="danger">
            {t('restaurant.alert.title', { reference: order.reference })}
          </AppText>
          <AppText variant="metadata">{getAlertMessage(order)}</AppText>
        </Column>
      </Row>
      <OrderLines lines={order.food?.lines ?? []} />
      <Button
        requiresConnection
        variant="dangerSoft"
        size="compact"
        label={t('restaurant.alert.dismiss')}
        busy={isLoading}
        onPress={() => void runAction(() => dismissOrderAlert(order.id).unwrap())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  alert: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
}));
