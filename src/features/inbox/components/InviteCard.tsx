import type { ReactElement } from 'react';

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

type Props = { invite: FleetInvite; isOpen: boolean; onOpen: () => void; onClose: () => void };

/** A fleet's invite. While `isOpen`, a sheet explains membership and asks to join. */
export function InviteCard({ invite, isOpen, onOpen, onClose }: Props): ReactElement {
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
        <Button size="compact" label={t('account.invite.review')} onPress={onOpen} />
      </Surface>
      <ConfirmSheet
        requiresConnection
        visible={isOpen}
        illustration="people"
        title={t('account.invite.confirmTitle', { fleet })}
        message={t('account.invite.confirmMessage')}
        confirmLabel={t('account.invite.confirm')}
        cancelLabel={t('account.invite.later')}
        busy={isLoading}
        onConfirm={() => runAction(acceptInvite)}
        onClose={onClose}
      />
    </AccentProvider>
  );
}
