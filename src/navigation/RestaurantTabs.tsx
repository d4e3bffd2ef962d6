import type { ReactElement } from 'react';

import { createTabOptions, renderTabBar } from '../components';
import { useUnreadCount } from '../features/inbox/useUnreadCount';
import { useActiveOrders } from '../features/orders/useActiveOrders';
import { t } from '../i18n';
import { ProfileOverviewScreen } from '../screens/account/ProfileOverviewScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ActiveOrdersScreen } from '../screens/restaurant/ActiveOrdersScreen';
import { MenuEditorScreen } from '../screens/restaurant/MenuEditorScreen';
import { AccentProvider } from '../theme';
import { Tab } from './navigators';

export function RestaurantTabs(): ReactElement {
  const unreadCount = useUnreadCount();
  const { newOrders } = useActiveOrders();
  return (
    <AccentProvider accent="restaurant">
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen
          name="Orders"
          component={ActiveOrdersScreen}
          options={createTabOptions(t('restaurant.orders.title'), 'inbox', newOrders.length)}
        />
        <Tab.Screen
          name="MenuEditor"
          component={MenuEditorScreen}
          options={createTabOptions(t('restaurant.menu.title'), 'book-open')}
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
