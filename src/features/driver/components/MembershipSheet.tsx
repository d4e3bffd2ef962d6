import { useState, type ReactElement } from 'react';

import { AppText, Button, ListGroup, ListRow, ModalSheet, showToast } from '../../../components';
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

  function closeSheet(): void {
    setIsConfirming(false);
    onClose();
  }

  if (isConfirming) {
    return (
      <ModalSheet
        visible={visible}
        title={t('driver.membership.leaveTitle', { fleet: fleetName })}
        onClose={closeSheet}
      >
        <AppText color="textMuted">{t('driver.membership.leaveMessage')}</AppText>
        <Button
          label={t('driver.membership.leaveConfirm')}
          variant="danger"
          requiresConnection
          busy={isLoading}
          onPress={() => void runAction(confirmLeaving)}
        />
        <Button label={t('driver.membership.stay')} variant="neutral" onPress={closeSheet} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      visible={visible}
      title={fleetName}
      subtitle={t('driver.membership.subtitle')}
      onClose={closeSheet}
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
      <Button
        label={t('driver.membership.leave')}
        variant="dangerSoft"
        onPress={() => setIsConfirming(true)}
      />
    </ModalSheet>
  );
}
