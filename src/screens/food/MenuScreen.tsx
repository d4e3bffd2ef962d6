import type { ReactElement } from 'react';

import { ErrorView, FocusedStatusBar, StackScaffold } from '../../components';
import { MenuBrowser } from '../../features/menu/components/MenuBrowser';
import { MenuSkeleton } from '../../features/menu/components/MenuSkeleton';
import { t } from '../../i18n';
import { useGetMenuQuery, useGetRestaurantQuery } from '../../redux/api';
import { useAppSelector } from '../../redux/hooks';
import { selectAddressDraft } from '../../redux/slices/addressDraftsSlice';
import type { ScreenProps } from '../screenProps';

export function MenuScreen({ route }: ScreenProps<'Menu'>): ReactElement {
  const id = route.params.restaurantId;
  const address = useAppSelector((state) => selectAddressDraft(state, 'foodDrop'));
  const restaurantQuery = useGetRestaurantQuery({ id, lat: address?.lat, lng: address?.lng });
  const menuQuery = useGetMenuQuery(id);

  function refetchAll(): Promise<unknown> {
    return Promise.all([restaurantQuery.refetch(), menuQuery.refetch()]);
  }

  // `data` keeps the previous response while a new address loads, and `currentData` does not.
  if (restaurantQuery.data?.id !== id || !menuQuery.currentData) {
    return restaurantQuery.isError || menuQuery.isError ? (
      <StackScaffold title={t('restaurant.menu.title')}>
        <ErrorView onRetry={refetchAll} />
      </StackScaffold>
    ) : (
      <MenuSkeleton />
    );
  }
  return (
    <>
      <FocusedStatusBar />
      <MenuBrowser
        restaurant={restaurantQuery.data}
        menu={menuQuery.currentData}
        onRefresh={refetchAll}
      />
    </>
  );
}
