import type { ReactElement } from 'react';

import { EmptyView, PagedList } from '../../../components';
import { t } from '../../../i18n';
import { useListRestaurantPagesInfiniteQuery, usePagedItems, type Point } from '../../../redux/api';
import { listDistinctCuisines } from '../cuisines';
import { CuisineCircles } from './CuisineCircles';
import { RestaurantsSkeleton } from './RestaurantsSkeleton';
import { RestaurantTile } from './RestaurantTile';

type Props = {
  position: Point;
  query: string;
  onQueryChange: (query: string) => void;
  onAddressPress: () => void;
};

export function NearbyRestaurants({
  position: { lat, lng },
  query,
  onQueryChange,
  onAddressPress,
}: Props): ReactElement {
  // Without a query, both hooks share one cache entry and one request.
  const nearby = usePagedItems(useListRestaurantPagesInfiniteQuery({ lat, lng }));
  const results = usePagedItems(
    useListRestaurantPagesInfiniteQuery({ lat, lng, q: query || undefined }),
  );
  const cuisines = listDistinctCuisines(nearby.items ?? []);
  // Open restaurants are listed first.
  const areAllClosed = !query && results.items?.[0]?.isOpen === false;

  const noneOpenView = (
    <EmptyView
      compact={areAllClosed}
      illustration="sleeping"
      title={t('food.restaurants.noneOpenTitle')}
      message={t('food.restaurants.noneOpenMessage')}
      action={{ label: t('food.restaurants.changeAddress'), onPress: onAddressPress }}
    />
  );
  const noResultsView = (
    <EmptyView
      illustration="search"
      title={t('food.restaurants.noResultsTitle', { query })}
      message={t('food.restaurants.noResultsMessage')}
      action={{ label: t('food.restaurants.showAll'), onPress: () => onQueryChange('') }}
    />
  );

  return (
    <PagedList
      {...results}
      keyExtractor={(restaurant) => restaurant.id}
      renderItem={(restaurant) => <RestaurantTile restaurant={restaurant} />}
      getSectionTitle={({ isOpen }) =>
        isOpen ? t('food.restaurants.nearest') : t('food.restaurants.closedNow')
      }
      header={
        areAllClosed
          ? noneOpenView
          : cuisines.length > 0 && (
              <CuisineCircles cuisines={cuisines} value={query} onChange={onQueryChange} />
            )
      }
      skeleton={<RestaurantsSkeleton hasCircles={!nearby.items} />}
      empty={query ? noResultsView : noneOpenView}
    />
  );
}
