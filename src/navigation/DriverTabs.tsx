import type { ReactElement } from 'react';

import { createTabOptions, renderTabBar } from '../components';
import { useUnreadCount } from '../features/inbox/useUnreadCount';
import { t } from '../i18n';
import { ProfileOverviewScreen } from '../screens/account/ProfileOverviewScreen';
import { DriverEarningsScreen } from '../screens/driver/DriverEarningsScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { AccentProvider } from '../theme';
import { Tab } from './navigators';

export function DriverTabs(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <AccentProvider accent="driver">
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen
          name="DriverHome"
          component={DriverHomeScreen}
          options={createTabOptions(t('driver.tabs.home'), 'home')}
        />
        <Tab.Screen
          name="DriverEarnings"
          component={DriverEarningsScreen}
          options={createTabOptions(t('earnings.title'), 'bar-chart-2')}
        />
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
      </Tab.Navigator>
    </AccentProvider>
  );
}
