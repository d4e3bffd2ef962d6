import type { ReactElement } from 'react';

import { DishForm } from '../../features/menuEditor/components/DishForm';
import { useOwnRestaurantId } from '../../features/restaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetMenuQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';
import { PendingForm } from './PendingForm';

export function MenuItemFormScreen({ route }: ScreenProps<'MenuItemForm'>): ReactElement {
  const { categoryId, itemId } = route.params;
  const query = useGetMenuQuery(useOwnRestaurantId());
  if (!query.data) {
    return <PendingForm title={t('restaurant.menu.title')} query={query} />;
  }
  const { categories } = query.data;
  const item = categories.flatMap(({ items }) => items).find(({ id }) => id === itemId);
  return <DishForm categories={categories} categoryId={categoryId} item={item} />;
}
