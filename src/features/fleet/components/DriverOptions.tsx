import type { ReactElement } from 'react';

import { ListGroup, ListRow, PagedList, SearchField } from '../../../components';
import { t } from '../../../i18n';
import {
  useListFleetDriverPagesInfiniteQuery,
  usePagedItems,
  type FleetInvite,
} from '../../../redux/api';
import { getFleetDriverName } from '../fleetLabels';
import type { DriverOption } from '../tripFilter';
import { useFleetId } from '../useFleetId';
import { useSearchText } from '../../search/useSearchText';
import { FleetDriverAvatar } from './FleetDriverAvatar';
import { NoMatchesView } from './NoMatchesView';

type Props = {
  selectedId: string | undefined;
  onSelect: (driver: DriverOption | undefined) => void;
};

export function DriverOptions({ selectedId, onSelect }: Props): ReactElement {
  const search = useSearchText();
  const drivers = usePagedItems(
    useListFleetDriverPagesInfiniteQuery({ id: useFleetId(), q: search.query }),
  );

  function renderOption(driver: FleetInvite): ReactElement {
    const id = driver.driverProfileId;
    const name = getFleetDriverName(driver);
    return (
      <ListGroup>
        <ListRow
          leading={<FleetDriverAvatar name={driver.name} size={38} />}
          title={name}
          subtitle={id ? undefined : t('fleet.drivers.notJoined')}
          disabled={!id}
          checked={id !== undefined && id === selectedId}
          onPress={() => id && onSelect({ id, name })}
        />
      </ListGroup>
    );
  }

  return (
    <PagedList
      {...drivers}
      keyExtractor={(driver) => driver.id}
      renderItem={renderOption}
      empty={<>{search.query && <NoMatchesView onClear={() => search.setText('')} />}</>}
      header={
        <>
          <SearchField
            label={t('fleet.drivers.search')}
            value={search.text}
            onChangeText={search.setText}
          />
          <ListGroup>
            <ListRow
              icon="users"
              title={t('fleet.reports.allDrivers')}
              checked={selectedId === undefined}
              onPress={() => onSelect(undefined)}
            />
          </ListGroup>
        </>
      }
    />
  );
}
