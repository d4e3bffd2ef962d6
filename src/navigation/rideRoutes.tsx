import { AddressPinScreen } from '../screens/address/AddressPinScreen';
import { AddressSearchScreen } from '../screens/address/AddressSearchScreen';
import { RideBookingScreen } from '../screens/customer/RideBookingScreen';
import { ChatScreen } from '../screens/job/ChatScreen';
import { ReceiptScreen } from '../screens/job/ReceiptScreen';
import { TrackingScreen } from '../screens/job/TrackingScreen';
import { withAccent } from '../theme';
import { Stack } from './navigators';

export const rideRoutes = (
  <Stack.Group>
    <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
    <Stack.Screen name="AddressPin" component={AddressPinScreen} />
    <Stack.Screen name="RideBooking" component={withAccent('ride', RideBookingScreen)} />
    <Stack.Screen name="Tracking" component={TrackingScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
  </Stack.Group>
);
