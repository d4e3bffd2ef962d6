import { CartCheckoutScreen } from '../screens/food/CartCheckoutScreen';
import { MenuScreen } from '../screens/food/MenuScreen';
import { RestaurantsScreen } from '../screens/food/RestaurantsScreen';
import { SendItemScreen } from '../screens/parcel/SendItemScreen';
import { MenuCategoryFormScreen } from '../screens/restaurant/MenuCategoryFormScreen';
import { MenuItemFormScreen } from '../screens/restaurant/MenuItemFormScreen';
import { PastOrdersScreen } from '../screens/restaurant/PastOrdersScreen';
import { RestaurantFormScreen } from '../screens/restaurant/RestaurantFormScreen';
import { withAccent } from '../theme';
import { Stack } from './navigators';

export const foodRoutes = (
  <Stack.Group>
    <Stack.Screen name="SendItem" component={withAccent('parcel', SendItemScreen)} />
    <Stack.Screen name="Restaurants" component={withAccent('food', RestaurantsScreen)} />
    <Stack.Screen name="Menu" component={withAccent('food', MenuScreen)} />
    <Stack.Screen name="Checkout" component={withAccent('food', CartCheckoutScreen)} />
    <Stack.Screen
      name="RestaurantForm"
      component={withAccent('restaurant', RestaurantFormScreen)}
    />
    <Stack.Screen name="OrderHistory" component={withAccent('restaurant', PastOrdersScreen)} />
    <Stack.Screen
      name="MenuCategoryForm"
      component={withAccent('restaurant', MenuCategoryFormScreen)}
    />
    <Stack.Screen name="MenuItemForm" component={withAccent('restaurant', MenuItemFormScreen)} />
  </Stack.Group>
);
