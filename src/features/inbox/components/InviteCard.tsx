import { useState, type ReactElement } from 'react';

import {
  Button,
  ConfirmSheet,
  IllustrationTile,
  Row,
  showToast,
  Surface,
  TitleBlock,
} from '../../../components';
import { t } from '../../../i18n';
import { useJoinFleetMutation, type FleetInvite } from '../../../redux/api';
import { AccentProvider } from '../../../theme';
import { runAction } from '../../connection/runAction';
import { useOpenRoleHome } from '../../session/useOpenRoleHome';

export function InviteCard({ invite }: { invite: FleetInvite }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [joinFleet, { isLoading }] = useJoinFleetMutation();
  const openRoleHome = useOpenRoleHome();
  const fleet = invite.fleetName;

  async function acceptInvite(): Promise<void> {
    const driver = await joinFleet(invite.id).unwrap();
    showToast({ message: t('account.invite.joined', { fleet }), tone: 'success' });
    openRoleHome(driver.kind);
  }

  return (
    <AccentProvider accent="fleet">
      <Surface variant="highlighted" padding="md" gap="md">
        <Row>
          <IllustrationTile name="people" />
          <TitleBlock
            title={t('account.invite.title', { fleet })}
            subtitle={t('account.invite.message')}
          />
        </Row>
        <Button
          size="compact"
          label={t('account.invite.review')}
          onPress={() => setIsConfirming(true)}
        />
      </Surface>
      <ConfirmSheet
        requiresConnection
        visible={isConfirming}
        illustration="people"
        title={t('account.invite.confirmTitle', { fleet })}
        message={t('account.invite.confirmMessage')}
        confirmLabel={t('account.invite.confirm')}
        cancelLabel={t('account.invite.later')}
        busy={isLoading}
        onConfirm={() => runAction(acceptInvite)}
        onClose={() => setIsConfirming(false)}
      />
    </AccentProvider>
  );
}
