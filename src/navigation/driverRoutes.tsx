import { DriverFormScreen } from '../screens/driver/DriverFormScreen';
import { JobInProgressScreen } from '../screens/driver/JobInProgressScreen';
import { OwnVehicleScreen } from '../screens/driver/OwnVehicleScreen';
import { DriverInviteScreen } from '../screens/fleet/DriverInviteScreen';
import { FleetDriverScreen } from '../screens/fleet/FleetDriverScreen';
import { FleetFormScreen } from '../screens/fleet/FleetFormScreen';
import { VehicleFormScreen } from '../screens/fleet/VehicleFormScreen';
import { withAccent } from '../theme';
import { Stack } from './navigators';

export const driverRoutes = (
  <Stack.Group>
    <Stack.Screen name="DriverForm" component={withAccent('driver', DriverFormScreen)} />
    <Stack.Screen name="OwnVehicle" component={withAccent('driver', OwnVehicleScreen)} />
    <Stack.Screen
      name="JobInProgress"
      component={withAccent('driver', JobInProgressScreen)}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="FleetForm" component={withAccent('fleet', FleetFormScreen)} />
    <Stack.Screen name="VehicleForm" component={withAccent('fleet', VehicleFormScreen)} />
    <Stack.Screen name="DriverInvite" component={withAccent('fleet', DriverInviteScreen)} />
    <Stack.Screen name="FleetDriver" component={withAccent('fleet', FleetDriverScreen)} />
  </Stack.Group>
);
