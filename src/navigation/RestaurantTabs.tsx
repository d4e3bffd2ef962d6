import type { ReactElement } from 'react';

import { createTabOptions } from '../components';
import { useActiveOrders } from '../features/orders/useActiveOrders';
import { t } from '../i18n';
import { ActiveOrdersScreen } from '../screens/restaurant/ActiveOrdersScreen';
import { MenuEditorScreen } from '../screens/restaurant/MenuEditorScreen';
import { Tab } from './navigators';
import { RoleTabNavigator } from './RoleTabNavigator';

export function RestaurantTabs(): ReactElement {
  const { newOrders } = useActiveOrders();
  return (
    <RoleTabNavigator>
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
    </RoleTabNavigator>
  );
}
