import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TripFilter } from '../features/fleet/tripFilter';
import type { DriverKind, RideClass } from '../redux/api';
import type { AddressField } from '../redux/slices/addressDraftsSlice';

/** The tabs of all roles. Each role's navigator shows some of them. */
export type RoleTabParams = {
  Home: undefined;
  Activity: undefined;
  Inbox: undefined;
  Profile: undefined;

  DriverHome: undefined;
  DriverEarnings: undefined;

  Orders: undefined;
  MenuEditor: undefined;

  Vehicles: undefined;
  Drivers: undefined;
  Trips: TripFilter | undefined;
  FleetEarnings: undefined;
};

export type RootStackParams = {
  RoleHome: NavigatorScreenParams<RoleTabParams> | undefined;
  JobLink: { jobId: string };

  Welcome: undefined;
  SignInCode: { phone?: string; email?: string };
  ProfileSetup: undefined;
  Profile: undefined;
  Inbox: undefined;
  ProfileEdit: undefined;
  IdentifierVerification: { phone?: string; email?: string };
  SavedAddresses: undefined;
  SavedAddressForm: { addressId?: string } | undefined;
  RoleSwitcher: undefined;
  Credits: undefined;
  DeleteAccount: undefined;

  AddressSearch: { field: AddressField };
  AddressPin: { field: AddressField };
  RideBooking: { rideClass?: RideClass } | undefined;
  Tracking: { jobId: string };
  Receipt: { jobId: string };
  Chat: { jobId: string };

  SendItem: undefined;
  Restaurants: undefined;
  Menu: { restaurantId: string };
  Checkout: undefined;
  RestaurantForm: undefined;
  OrderHistory: undefined;
  MenuCategoryForm: { categoryId?: string } | undefined;
  MenuItemForm: { categoryId: string; itemId?: string };

  DriverForm: { kind?: DriverKind } | undefined;
  OwnVehicle: undefined;
  JobInProgress: { jobId: string };
  FleetForm: { fleetId?: string } | undefined;
  VehicleForm: { vehicleId?: string } | undefined;
  DriverInvite: undefined;
  FleetDriver: { inviteId: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
