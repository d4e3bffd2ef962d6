import type { ReactElement, ReactNode } from 'react';

import { createTabOptions, renderTabBar } from '../components';
import { useUnreadCount } from '../features/inbox/useUnreadCount';
import { RoleAccentProvider } from '../features/role/components/RoleAccentProvider';
import { t } from '../i18n';
import { ProfileOverviewScreen } from '../screens/account/ProfileOverviewScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { Tab } from './navigators';

type Props = {
  /** Appends the Inbox and Profile tabs to `children`. */
  hasAccountTabs?: boolean;
  children: ReactNode;
};

export function RoleTabNavigator({ hasAccountTabs = true, children }: Props): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <RoleAccentProvider>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {children}
        {hasAccountTabs && (
          <>
            <Tab.Screen
              name="Inbox"
              component={InboxScreen}
              options={createTabOptions(t('account.inbox.title'), 'bell', unreadCount)}
            />
            <Tab.Screen
              name="Profile"
              component={ProfileOverviewScreen}
              options={createTabOptions(t('account.profile.title'), 'user')}
            />
          </>
        )}
      </Tab.Navigator>
    </RoleAccentProvider>
  );
}
