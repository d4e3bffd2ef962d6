import { useState } from 'react';

import {
  useListVehiclePagesInfiniteQuery,
  usePagedItems,
  type Vehicle,
  type VehicleCounts,
  type VehicleFilter,
} from '../../redux/api';
import { useActivityPolling } from './useActivityPolling';
import { useFleetId } from './useFleetId';
import { useRefetchOnReturn } from './useRefetchOnReturn';
import { useSearchText } from '../search/useSearchText';

export type VehicleListing = {
  search: ReturnType<typeof useSearchText>;
  filter: VehicleFilter;
  setFilter: (filter: VehicleFilter) => void;
  counts: VehicleCounts | undefined;
  vehicles: ReturnType<typeof usePagedItems<Vehicle>>;
};

export function useVehicleListing(): VehicleListing {
  const search = useSearchText();
  const [filter, setFilter] = useState<VehicleFilter>('all');
  const vehiclesQuery = useListVehiclePagesInfiniteQuery(
    { id: useFleetId(), q: search.query, filter },
    useActivityPolling(),
  );
  const vehicles = usePagedItems(vehiclesQuery);
  useRefetchOnReturn(vehiclesQuery);

  return { search, filter, setFilter, counts: vehiclesQuery.data?.pages[0]?.counts, vehicles };
}
