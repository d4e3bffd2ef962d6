import type { ReactElement } from 'react';

import { createTabOptions, renderTabBar } from '../components';
import { useUnreadCount } from '../features/inbox/useUnreadCount';
import { t } from '../i18n';
import { ProfileOverviewScreen } from '../screens/account/ProfileOverviewScreen';
import { CustomerActivityScreen } from '../screens/customer/CustomerActivityScreen';
import { CustomerHomeScreen } from '../screens/customer/CustomerHomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { Tab } from './navigators';

export function CustomerTabs(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={CustomerHomeScreen}
        options={createTabOptions(t('ride.home.tab'), 'home')}
      />
      <Tab.Screen
        name="Activity"
        component={CustomerActivityScreen}
        options={createTabOptions(t('ride.activity.title'), 'clock')}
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
  );
}
