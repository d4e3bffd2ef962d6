import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, EmptyView, FloatingActionButton, PagedList, TabScaffold } from '../../components';
import { EditableCategoryRow } from '../../features/menuEditor/components/EditableCategoryRow';
import { EditableDishRow } from '../../features/menuEditor/components/EditableDishRow';
import { listEditorEntries } from '../../features/menuEditor/editorEntries';
import { OwnRestaurantCard } from '../../features/ownRestaurant/components/OwnRestaurantCard';
import { useOwnRestaurantId } from '../../features/ownRestaurant/useOwnRestaurantId';
import { t } from '../../i18n';
import { useGetMenuQuery, useGetRestaurantQuery } from '../../redux/api';

export function MenuEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const id = useOwnRestaurantId();
  const { data: restaurant } = useGetRestaurantQuery({ id });
  const { data: menu, isError, refetch } = useGetMenuQuery(id);
  const [isReordering, setIsReordering] = useState(false);
  const hasCategories = Boolean(menu?.categories.length);

  function openCategoryForm(): void {
    navigation.navigate('MenuCategoryForm', {});
  }

  return (
    <TabScaffold
      title={t('restaurant.menu.title')}
      eyebrow={restaurant?.name}
      actions={
        hasCategories && (
          <Button
            size="compact"
            variant={isReordering ? 'primary' : 'soft'}
            icon={isReordering ? 'check' : 'list'}
            label={t(isReordering ? 'common.done' : 'restaurant.menu.arrange')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
    >
      <PagedList
        hasFloatingButton
        items={menu && listEditorEntries(menu)}
        keyExtractor={({ category, item }) => (item ?? category).id}
        renderItem={({ category, item, ...position }) =>
          item ? (
            <EditableDishRow {...position} item={item} isReordering={isReordering} />
          ) : (
            <EditableCategoryRow {...position} category={category} isReordering={isReordering} />
          )
        }
        header={restaurant && <OwnRestaurantCard restaurant={restaurant} />}
        empty={
          <EmptyView
            illustration="clipboard"
            title={t('restaurant.menu.emptyTitle')}
            message={t('restaurant.menu.emptyMessage')}
            action={{ label: t('restaurant.menu.addFirstCategory'), onPress: openCategoryForm }}
          />
        }
        isError={isError}
        onRefresh={refetch}
      />
      {hasCategories && !isReordering && (
        <FloatingActionButton
          icon="plus"
          label={t('restaurant.menu.addCategory')}
          onPress={openCategoryForm}
        />
      )}
    </TabScaffold>
  );
}
