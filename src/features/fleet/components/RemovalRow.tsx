import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { useRemoveFleetDriverMutation, type FleetInvite } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { getFleetDriverName } from '../fleetLabels';

/** Removes a member, or withdraws an invite that has not been accepted. */
export function RemovalRow({ driver }: { driver: FleetInvite }): ReactElement {
  const navigation = useNavigation();
  const [removeFleetDriver, { isLoading }] = useRemoveFleetDriverMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = driver.status === 'invited' ? 'withdraw' : 'remove';

  async function confirmRemoval(): Promise<void> {
    await removeFleetDriver({ id: driver.fleetId, inviteId: driver.id }).unwrap();
    navigation.goBack();
  }

  return (
    <>
      <ListRow
        icon="user-x"
        tone="danger"
        title={t(`fleet.driver.${action}`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        illustration="wave"
        title={t(`fleet.driver.${action}Title`, { name: getFleetDriverName(driver) })}
        message={t(`fleet.driver.${action}Message`)}
        confirmLabel={t(`fleet.driver.${action}Confirm`)}
        destructive
        requiresConnection
        busy={isLoading}
        onConfirm={() => void runAction(confirmRemoval)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
