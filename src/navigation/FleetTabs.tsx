import type { ReactElement } from 'react';

import { createTabOptions, renderTabBar } from '../components';
import { t } from '../i18n';
import { DriversScreen } from '../screens/fleet/DriversScreen';
import { FleetEarningsScreen } from '../screens/fleet/FleetEarningsScreen';
import { TripsScreen } from '../screens/fleet/TripsScreen';
import { VehiclesScreen } from '../screens/fleet/VehiclesScreen';
import { AccentProvider } from '../theme';
import { Tab } from './navigators';

export function FleetTabs(): ReactElement {
  return (
    <AccentProvider accent="fleet">
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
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
      </Tab.Navigator>
    </AccentProvider>
  );
}
