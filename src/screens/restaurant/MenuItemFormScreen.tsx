import type { ReactElement } from 'react';

import { FormPlaceholder } from '../../components';
import { DishForm } from '../../features/menuEditor/components/DishForm';
import { useOwnRestaurantId } from '../../features/ownRestaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetMenuQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function MenuItemFormScreen({ route }: ScreenProps<'MenuItemForm'>): ReactElement {
  const { categoryId, itemId } = route.params;
  const query = useGetMenuQuery(useOwnRestaurantId());
  if (!query.data) {
    return (
      <FormPlaceholder
        title={t('restaurant.menu.title')}
        isError={query.isError}
        onRetry={query.refetch}
      />
    );
  }
  const { categories } = query.data;
  const item = categories.flatMap(({ items }) => items).find(({ id }) => id === itemId);
  return <DishForm categories={categories} categoryId={categoryId} item={item} />;
}
