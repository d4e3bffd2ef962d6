import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, ScrollContent, TabScaffold } from '../../components';
import { IdentityCard } from '../../features/account/components/IdentityCard';
import { LanguageRow } from '../../features/account/components/LanguageRow';
import { NotificationToggleRow } from '../../features/account/components/NotificationToggleRow';
import { SignOutRow } from '../../features/account/components/SignOutRow';
import { VerificationNotices } from '../../features/account/components/VerificationNotices';
import { useDeviceActions } from '../../features/device/useDeviceActions';
import { ActiveRoleCard } from '../../features/role/components/ActiveRoleCard';
import { useProfile } from '../../features/session/useProfile';
import { t } from '../../i18n';

export function ProfileOverviewScreen(): ReactElement {
  const navigation = useNavigation();
  const { fleetId } = useProfile();
  const { contactSupport } = useDeviceActions();
  return (
    <TabScaffold title={t('account.profile.title')} eyebrow={t('account.profile.eyebrow')}>
      <ScrollContent>
        <IdentityCard onEdit={() => navigation.navigate('ProfileEdit')} />
        <VerificationNotices />
        <ActiveRoleCard onPress={() => navigation.navigate('RoleSwitcher')} />
        <ListGroup>
          <ListRow
            icon="map-pin"
            title={t('account.addresses.title')}
            onPress={() => navigation.navigate('SavedAddresses')}
          />
          {fleetId && (
            <ListRow
              icon="truck"
              title={t('fleet.form.rename.title')}
              onPress={() => navigation.navigate('FleetForm', { fleetId })}
            />
          )}
          <NotificationToggleRow />
          <LanguageRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="life-buoy"
            title={t('account.support')}
            onPress={() => void contactSupport()}
          />
          <ListRow
            icon="heart"
            title={t('account.credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
    </TabScaffold>
  );
}
