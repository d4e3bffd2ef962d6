import { useState } from 'react';

import {
  useListVehiclePagesInfiniteQuery,
  usePagedItems,
  type Vehicle,
  type VehicleCounts,
  type VehicleFilter,
} from '../../redux/api';
import { useSearchText } from '../search/useSearchText';
import { useActivityPolling } from './useActivityPolling';
import { useFleetId } from './useFleetId';
import { useRefetchOnReturn } from './useRefetchOnReturn';

export type VehicleListing = {
  search: ReturnType<typeof useSearchText>;
  filter: VehicleFilter;
  setFilter: (filter: VehicleFilter) => void;
  counts: VehicleCounts | undefined;
  vehicles: ReturnType<typeof usePagedItems<Vehicle>>;
};

export function useVehicleListing(initialFilter: VehicleFilter = 'all'): VehicleListing {
  const search = useSearchText();
  const [filter, setFilter] = useState(initialFilter);
  const vehiclesQuery = useListVehiclePagesInfiniteQuery(
    { id: useFleetId(), q: search.query, filter },
    useActivityPolling(),
  );
  const vehicles = usePagedItems(vehiclesQuery);
  useRefetchOnReturn(vehiclesQuery);

  return { search, filter, setFilter, counts: vehiclesQuery.data?.pages[0]?.counts, vehicles };
}
