import type { ReactElement } from 'react';

import { createTabOptions } from '../components';
import { t } from '../i18n';
import { DriversScreen } from '../screens/fleet/DriversScreen';
import { FleetEarningsScreen } from '../screens/fleet/FleetEarningsScreen';
import { TripsScreen } from '../screens/fleet/TripsScreen';
import { VehiclesScreen } from '../screens/fleet/VehiclesScreen';
import { Tab } from './navigators';
import { RoleTabNavigator } from './RoleTabNavigator';

export function FleetTabs(): ReactElement {
  return (
    <RoleTabNavigator hasAccountTabs={false}>
      <Tab.Screen
        name="Vehicles"
        component={VehiclesScreen}
        options={createTabOptions(t('fleet.tabs.vehicles'), 'truck')}
      />
      <Tab.Screen
        name="Drivers"
        component={DriversScreen}
        options={createTabOptions(t('fleet.tabs.drivers'), 'users')}
      />
      <Tab.Screen
        name="Trips"
        component={TripsScreen}
        options={createTabOptions(t('fleet.tabs.trips'), 'map')}
      />
      <Tab.Screen
        name="FleetEarnings"
        component={FleetEarningsScreen}
        options={createTabOptions(t('earnings.title'), 'bar-chart-2')}
      />
    </RoleTabNavigator>
  );
}
