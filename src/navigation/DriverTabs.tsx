import type { ReactElement } from 'react';

import { createTabOptions } from '../components';
import { t } from '../i18n';
import { DriverEarningsScreen } from '../screens/driver/DriverEarningsScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { Tab } from './navigators';
import { RoleTabNavigator } from './RoleTabNavigator';

export function DriverTabs(): ReactElement {
  return (
    <RoleTabNavigator>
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
    </RoleTabNavigator>
  );
}
