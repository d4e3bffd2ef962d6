import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyView, FloatingActionButton, PagedList, SearchField } from '../../../components';
import { t } from '../../../i18n';
import { useListFleetDriverPagesInfiniteQuery, usePagedItems } from '../../../redux/api';
import { useActivityPolling } from '../useActivityPolling';
import { useFleetId } from '../useFleetId';
import { useRefetchOnReturn } from '../useRefetchOnReturn';
import { useSearchText } from '../useSearchText';
import { FleetDriverCard } from './FleetDriverCard';
import { NoMatchesView } from './NoMatchesView';

export function FleetDriverList(): ReactElement {
  const navigation = useNavigation();
  const search = useSearchText();
  const driversQuery = useListFleetDriverPagesInfiniteQuery(
    { id: useFleetId(), q: search.query },
    useActivityPolling(),
  );
  const drivers = usePagedItems(driversQuery);
  useRefetchOnReturn(driversQuery);
  const hasNoDrivers = drivers.items?.length === 0 && !search.query;
  const inviteAction = {
    label: t('fleet.drivers.invite'),
    onPress: (): void => navigation.navigate('DriverInvite'),
  };

  return (
    <>
      <PagedList
        {...drivers}
        hasFloatingButton
        keyExtractor={(driver) => driver.id}
        renderItem={(driver) => <FleetDriverCard driver={driver} />}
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
