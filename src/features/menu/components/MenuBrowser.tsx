import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { EmptyView, OfflineBanner } from '../../../components';
import { t } from '../../../i18n';
import type { Menu, MenuItem, Restaurant } from '../../../redux/api';
import { ClearCartSheet } from '../../cart/components/ClearCartSheet';
import { FloatingCartButton } from '../../cart/components/FloatingCartButton';
import { getOrderRestriction } from '../orderRestriction';
import { useMenuCart } from '../useMenuCart';
import { DishSheet } from './DishSheet';
import { MenuHeader } from './MenuHeader';
import { MenuList } from './MenuList';
import { MenuTopBar } from './MenuTopBar';

type Props = { restaurant: Restaurant; menu: Menu; onRefresh: () => Promise<unknown> };

export function MenuBrowser({ restaurant, menu, onRefresh }: Props): ReactElement {
  const navigation = useNavigation();
  const scrollOffset = useSharedValue(0);
  const cart = useMenuCart(restaurant);
  const [selectedItem, setSelectedItem] = useState<MenuItem>();
  const categories = useMemo(() => menu.categories.filter(({ items }) => items.length > 0), [menu]);
  const onQuantityChange = getOrderRestriction(restaurant) ? undefined : cart.changeDishQuantity;
  const clearCartSheet = (
    <ClearCartSheet
      visible={cart.isClearPromptVisible}
      message={t('food.clearCart.message', { name: restaurant.name })}
      onConfirm={cart.confirmClear}
      onClose={cart.cancelClear}
    />
  );

  return (
    <>
      <MenuTopBar restaurant={restaurant} scrollOffset={scrollOffset} />
      <OfflineBanner />
      <MenuList
        categories={categories}
        header={<MenuHeader restaurant={restaurant} />}
        empty={
          <EmptyView
            illustration="cooking"
            title={t('food.menu.emptyTitle')}
            message={t('food.menu.emptyMessage')}
            action={{
              label: t('food.menu.otherRestaurants'),
              onPress: () => navigation.navigate('Restaurants', undefined, { pop: true }),
            }}
          />
        }
        onScroll={(offset) => scrollOffset.set(offset)}
        onRefresh={onRefresh}
        onItemPress={setSelectedItem}
        onQuantityChange={onQuantityChange}
      />
      <FloatingCartButton restaurantId={restaurant.id} />
      {/* iOS presents a second modal only from inside the first. */}
      {selectedItem ? (
        <DishSheet
          item={selectedItem}
          onQuantityChange={onQuantityChange}
          onClose={() => setSelectedItem(undefined)}
        >
          {clearCartSheet}
        </DishSheet>
      ) : (
        clearCartSheet
      )}
    </>
  );
}
