import { useState, type ReactElement } from 'react';

import {
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  ModalSheet,
  showToast,
} from '../../../components';
import { t } from '../../../i18n';
import { useLeaveFleetMutation } from '../../../redux/api';
import { runAction } from '../../connection/runAction';

const SHARED_DATA = [
  { name: 'position', icon: 'map-pin' },
  { name: 'trips', icon: 'map' },
  { name: 'identity', icon: 'user' },
] as const;

type Props = { visible: boolean; fleetName: string; onClose: () => void };

/** Lists what the fleet can see, and lets the driver leave it. */
export function MembershipSheet({ visible, fleetName, onClose }: Props): ReactElement {
  const [leaveFleet, { isLoading }] = useLeaveFleetMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmLeaving(): Promise<void> {
    await leaveFleet().unwrap();
    showToast({ message: t('driver.membership.left', { fleet: fleetName }), tone: 'success' });
    onClose();
  }

  return (
    <ModalSheet
      visible={visible}
      title={fleetName}
      subtitle={t('driver.membership.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('driver.membership.leave')}
          variant="dangerSoft"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ListGroup>
        {SHARED_DATA.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`driver.membership.${name}`)}
            subtitle={t(`driver.membership.${name}Detail`)}
          />
        ))}
      </ListGroup>
      <ConfirmSheet
        visible={isConfirming}
        illustration="wave"
        title={t('driver.membership.leaveTitle', { fleet: fleetName })}
        message={t('driver.membership.leaveMessage')}
        confirmLabel={t('driver.membership.leaveConfirm')}
        cancelLabel={t('driver.membership.stay')}
        destructive
        requiresConnection
        busy={isLoading}
        onConfirm={() => void runAction(confirmLeaving)}
        onClose={() => setIsConfirming(false)}
      />
    </ModalSheet>
  );
}
