import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Avatar, CircleButton, TabScaffold, Touchable } from '../../../components';
import { t } from '../../../i18n';
import { useGetFleetQuery } from '../../../redux/api';
import { useUnreadCount } from '../../inbox/useUnreadCount';
import { useProfile } from '../../session/useProfile';
import { useFleetId } from '../useFleetId';

type Props = { title: string; action?: ReactNode; children: ReactNode };

/** A console tab, with the fleet's name, Inbox and Profile in its header. */
export function ConsoleScaffold({ title, action, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { name } = useProfile();
  const { data: fleet } = useGetFleetQuery(useFleetId());
  const unreadCount = useUnreadCount();

  const actions = (
    <>
      {action}
      <CircleButton
        icon="bell"
        label={t('account.inbox.title')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <Touchable label={t('account.profile.title')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={name} />
      </Touchable>
    </>
  );

  return (
    <TabScaffold title={title} eyebrow={fleet?.name ?? t('common.appName')} actions={actions}>
      {children}
    </TabScaffold>
  );
}
