import type { ReactElement } from 'react';

import { EmptyView, FloatingActionButton, PagedList, SearchField } from '../../../components';
import { t } from '../../../i18n';
import {
  useListFleetDriverPagesInfiniteQuery,
  usePagedItems,
  type FleetInvite,
} from '../../../redux/api';
import { useActivityPolling } from '../useActivityPolling';
import { useFleetId } from '../useFleetId';
import { useRefetchOnReturn } from '../useRefetchOnReturn';
import { useSearchText } from '../../search/useSearchText';
import { NoMatchesView } from './NoMatchesView';

type Props = { renderItem: (driver: FleetInvite) => ReactElement; onInvite: () => void };

export function FleetDriverList({ renderItem, onInvite }: Props): ReactElement {
  const search = useSearchText();
  const driversQuery = useListFleetDriverPagesInfiniteQuery(
    { id: useFleetId(), q: search.query },
    useActivityPolling(),
  );
  const drivers = usePagedItems(driversQuery);
  useRefetchOnReturn(driversQuery);
  const hasNoDrivers = drivers.items?.length === 0 && !search.query;
  const inviteAction = { label: t('fleet.drivers.invite'), onPress: onInvite };

  return (
    <>
      <PagedList
        {...drivers}
        hasFloatingButton
        keyExtractor={(driver) => driver.id}
        renderItem={renderItem}
        header={
          !hasNoDrivers && (
            <SearchField
              label={t('fleet.drivers.search')}
              value={search.text}
              onChangeText={search.setText}
            />
          )
        }
        empty={
          hasNoDrivers ? (
            <EmptyView
              illustration="idCard"
              title={t('fleet.drivers.emptyTitle')}
              message={t('fleet.drivers.emptyMessage')}
              action={inviteAction}
            />
          ) : (
            <NoMatchesView onClear={() => search.setText('')} />
          )
        }
      />
      {!hasNoDrivers && <FloatingActionButton icon="user-plus" {...inviteAction} />}
    </>
  );
}
