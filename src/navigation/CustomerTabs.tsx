import type { ReactElement } from 'react';

import { createTabOptions } from '../components';
import { t } from '../i18n';
import { CustomerActivityScreen } from '../screens/customer/CustomerActivityScreen';
import { CustomerHomeScreen } from '../screens/customer/CustomerHomeScreen';
import { Tab } from './navigators';
import { RoleTabNavigator } from './RoleTabNavigator';

export function CustomerTabs(): ReactElement {
  return (
    <RoleTabNavigator>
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
    </RoleTabNavigator>
  );
}
