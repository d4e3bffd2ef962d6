import type { ReactElement } from 'react';

import { ListRow, Toggle, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import { useUpdateProfileMutation } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { useProfile } from '../../session/useProfile';

export function NotificationToggleRow(): ReactElement {
  const isEnabled = useProfile().notificationsEnabled;
  const isOffline = useIsOffline();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();
  const title = t('account.profile.notifications');

  function savePreference(notificationsEnabled: boolean): void {
    void runAction(() => updateProfile({ notificationsEnabled }).unwrap());
  }

  return (
    <ListRow
      icon={isEnabled ? 'bell' : 'bell-off'}
      title={title}
      subtitle={t(
        isEnabled ? 'account.profile.notificationsOn' : 'account.profile.notificationsOff',
      )}
      trailing={
        <Toggle
          label={title}
          value={isEnabled}
          disabled={isOffline || isLoading}
          onChange={savePreference}
        />
      }
    />
  );
}
