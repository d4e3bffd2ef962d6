import type {
  DriverKind,
  Fleet,
  MenuCategory,
  MenuItem,
  MenuItemInput,
  Point,
  Restaurant,
  VehicleInput,
} from '../../src/redux/api';
import { registerCleanup } from '../cleanups';
import { createAccount } from './accounts';
import { CITY_CENTER } from './positions';

const DEFAULT_VEHICLE: VehicleInput = {
  plate: 'SBA 4821',
  make: 'Toyota',
  model: 'Corolla',
  seats: 4,
  rideClass: 'economy',
};

type DriverOptions = { kind?: DriverKind; name?: string; vehicle?: Partial<VehicleInput> };

/** A driver gets an economy car. A partner gets a vehicle only if `vehicle` is given. */
export async function createDriver({
  kind = 'driver',
  name = 'Diego Silva',
  vehicle,
}: DriverOptions = {}) {
  const account = await createAccount({ name });
  const hasVehicle = kind === 'driver' || vehicle !== undefined;
  await account.api.post('/me/driver', {
    kind,
    vehicle: hasVehicle ? { ...DEFAULT_VEHICLE, ...vehicle } : undefined,
  });
  return account;
}

export async function createOnlineDriver({
  kind = 'driver',
  position = CITY_CENTER,
  ...options
}: DriverOptions & { position?: Point } = {}) {
  const account = await createDriver({ kind, ...options });
  await account.api.put('/me/driver/online', { online: true, kind, ...position });
  return account;
}

type RestaurantOptions = {
  name?: string;
  cuisine?: string;
  position?: Point;
  items?: (Pick<MenuItemInput, 'name' | 'price'> & Partial<MenuItemInput>)[];
};

export type RestaurantOwner = Awaited<ReturnType<typeof createRestaurantOwner>>;

/** Creates an open restaurant called `name` with one category. It is closed after the test. */
export async function createRestaurantOwner({
  name = 'La Esquina',
  cuisine = 'Pizza',
  position = CITY_CENTER,
  items: itemInputs = [{ name: 'Margherita', price: 10_000 }],
}: RestaurantOptions = {}) {
  const account = await createAccount({ name: 'Rosa Méndez' });
  const { api } = account;
  const { id } = await api.post<Restaurant>('/restaurants', {
    name,
    cuisine,
    addressText: 'Sarandí 600',
    ...position,
  });
  const category = await api.post<MenuCategory>(`/restaurants/${id}/categories`, { name: 'Mains' });
  const items: MenuItem[] = [];
  for (const input of itemInputs) {
    items.push(
      await api.post<MenuItem>(`/categories/${category.id}/items`, { available: true, ...input }),
    );
  }
  const restaurant = await api.patch<Restaurant>(`/restaurants/${id}`, { isOpen: true });
  registerCleanup(() => Promise.allSettled([api.patch(`/restaurants/${id}`, { isOpen: false })]));
  return { ...account, restaurant, category, items };
}

export async function createFleetOwner({ name = 'Taxis del Sur' } = {}) {
  const account = await createAccount({ name: 'Federico Ramos' });
  return { ...account, fleet: await account.api.post<Fleet>('/fleets', { name }) };
}
