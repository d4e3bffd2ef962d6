import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, useDoubleTapGuard } from '../../../components';
import { t } from '../../../i18n';
import { useAcceptOrderMutation, useMarkOrderReadyMutation, type Job } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { getOrderStage } from '../orderStages';

type Props = { order: Job; onDecline: () => void };

export function OrderActions({ order, onDecline }: Props): ReactElement | null {
  const [acceptOrder, acceptance] = useAcceptOrderMutation();
  const [markOrderReady, readyUpdate] = useMarkOrderReadyMutation();
  const isTapBlocked = useDoubleTapGuard(getOrderStage(order));
  const { id, allowedActions } = order;
  // A button stays busy after its request succeeds, until the refetched order replaces it.
  const isAccepting = acceptance.isLoading || acceptance.isSuccess;
  const isMarkingReady = readyUpdate.isLoading || readyUpdate.isSuccess;

  if (allowedActions.includes('accept_order')) {
    return (
      <Row>
        <Button
          requiresConnection
          variant="neutral"
          label={t('restaurant.orders.reject')}
          disabled={isAccepting}
          onPress={onDecline}
        />
        <Button
          requiresConnection
          label={t('restaurant.orders.accept')}
          busy={isAccepting}
          style={styles.mainButton}
          onPress={() => void runAction(() => acceptOrder(id).unwrap())}
        />
      </Row>
    );
  }
  if (allowedActions.includes('mark_ready')) {
    return (
      <Row>
        <Button
          requiresConnection
          variant="neutral"
          label={t('common.cancel')}
          onPress={onDecline}
        />
        <Button
          requiresConnection
          variant="soft"
          label={t('restaurant.orders.markReady')}
          disabled={isTapBlocked}
          busy={isMarkingReady}
          style={styles.mainButton}
          onPress={() => void runAction(() => markOrderReady(id).unwrap())}
        />
      </Row>
    );
  }
  if (allowedActions.includes('cancel')) {
    return (
      <Button
        requiresConnection
        variant="neutral"
        size="compact"
        label={t('restaurant.orders.cancel')}
        onPress={onDecline}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
