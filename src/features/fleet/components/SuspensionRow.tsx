import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import type { FleetInvite } from '../../../redux/api';
import { getFleetDriverName } from '../fleetLabels';
import { useFleetDriverUpdate } from '../useFleetDriverUpdate';

export function SuspensionRow({ driver }: { driver: FleetInvite }): ReactElement {
  const isOffline = useIsOffline();
  const { updateDriver, pendingUpdate } = useFleetDriverUpdate(driver);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const isUpdating = pendingUpdate !== undefined;

  return (
    <>
      {driver.status === 'suspended' ? (
        <ListRow
          icon="play"
          tone="success"
          title={t('fleet.driver.reinstate')}
          disabled={isOffline || isUpdating}
          onPress={() => updateDriver({ status: 'active' })}
        />
      ) : (
        <ListRow
          icon="pause"
          tone="warning"
          title={t('fleet.driver.suspend')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        illustration="noEntry"
        title={t('fleet.driver.suspendTitle', { name: getFleetDriverName(driver) })}
        message={t('fleet.driver.suspendMessage')}
        confirmLabel={t('fleet.driver.suspendConfirm')}
        destructive
        requiresConnection
        busy={isUpdating}
        onConfirm={() => updateDriver({ status: 'suspended' }, closeSheet)}
        onClose={closeSheet}
      />
    </>
  );
}
