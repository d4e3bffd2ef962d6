import type { ReactElement } from 'react';

import { FilterChips, PagedList, SearchField } from '../../../components';
import { formatDecimal, t } from '../../../i18n';
import type { Vehicle, VehicleFilter } from '../../../redux/api';
import type { VehicleListing } from '../useVehicleListing';
import { NoMatchesView } from './NoMatchesView';
import { NoVehiclesView } from './NoVehiclesView';

const FILTERS: VehicleFilter[] = ['all', 'unassigned', 'expiring'];

type Props = {
  listing: VehicleListing;
  renderItem: (vehicle: Vehicle) => ReactElement;
  onAdd: () => void;
};

export function VehicleList({ listing, renderItem, onAdd }: Props): ReactElement {
  const { search, filter, setFilter, counts, vehicles } = listing;
  const isFleetEmpty = counts?.all === 0;
  const filterOptions = FILTERS.map((value) => {
    const name = t(`fleet.vehicles.filter.${value}`);
    return { value, label: counts ? `${name} ${formatDecimal(counts[value])}` : name };
  });

  function renderEmptyView(): ReactElement {
    if (isFleetEmpty) return <NoVehiclesView filter="all" onAction={onAdd} />;
    if (search.query) return <NoMatchesView onClear={() => search.setText('')} />;
    return <NoVehiclesView filter={filter} onAction={() => setFilter('all')} />;
  }

  return (
    <PagedList
      {...vehicles}
      hasFloatingButton
      keyExtractor={(vehicle) => vehicle.id}
      renderItem={renderItem}
      empty={renderEmptyView()}
      header={
        !isFleetEmpty && (
          <>
            <SearchField
              label={t('fleet.vehicles.search')}
              value={search.text}
              onChangeText={search.setText}
            />
            <FilterChips
              label={t('fleet.vehicles.filterLabel')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
    />
  );
}
