import type { ReactElement } from 'react';

import { CategoryForm } from '../../features/menuEditor/components/CategoryForm';
import { useOwnRestaurantId } from '../../features/restaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetMenuQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';
import { PendingForm } from './PendingForm';

export function MenuCategoryFormScreen({ route }: ScreenProps<'MenuCategoryForm'>): ReactElement {
  const restaurantId = useOwnRestaurantId();
  const query = useGetMenuQuery(restaurantId);
  if (!query.data) {
    return <PendingForm title={t('restaurant.menu.title')} query={query} />;
  }
  const category = query.data.categories.find(({ id }) => id === route.params?.categoryId);
  return <CategoryForm restaurantId={restaurantId} category={category} />;
}
