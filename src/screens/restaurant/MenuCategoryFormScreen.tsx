import type { ReactElement } from 'react';

import { FormPlaceholder } from '../../components';
import { CategoryForm } from '../../features/menuEditor/components/CategoryForm';
import { useOwnRestaurantId } from '../../features/ownRestaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetMenuQuery } from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function MenuCategoryFormScreen({ route }: ScreenProps<'MenuCategoryForm'>): ReactElement {
  const restaurantId = useOwnRestaurantId();
  const query = useGetMenuQuery(restaurantId);
  if (!query.data) {
    return (
      <FormPlaceholder
        title={t('restaurant.menu.title')}
        isError={query.isError}
        onRetry={query.refetch}
      />
    );
  }
  const category = query.data.categories.find(({ id }) => id === route.params?.categoryId);
  return <CategoryForm restaurantId={restaurantId} category={category} />;
}
