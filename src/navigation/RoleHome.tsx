import type { ComponentType, ReactElement } from 'react';

import { useActiveRole } from '../features/session/useActiveRole';
import type { Role } from '../redux/api';
import { CustomerTabs } from './CustomerTabs';
import { DriverTabs } from './DriverTabs';
import { FleetTabs } from './FleetTabs';
import { RestaurantTabs } from './RestaurantTabs';

const TABS_BY_ROLE: Record<Role, ComponentType> = {
  customer: CustomerTabs,
  driver: DriverTabs,
  partner: DriverTabs,
  restaurant: RestaurantTabs,
  fleet: FleetTabs,
};

export function RoleHome(): ReactElement {
  const role = useActiveRole();
  const RoleTabs = TABS_BY_ROLE[role];
  return <RoleTabs key={role} />;
}
