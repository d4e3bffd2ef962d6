import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { EmptyView, ErrorView, ListGroup, ListRow, SkeletonRows } from '../../../components';
import { t } from '../../../i18n';
import { useSearchAddressesQuery, type Address, type Point } from '../../../redux/api';
import { AddressOption } from './AddressOption';

type Props = {
  /** Undefined while the first keystrokes are being debounced. */
  query: string | undefined;
  origin: Point | undefined;
  onSelect: (address: Address) => void;
  onOpenMap: () => void;
};

export function AddressResults({ query, origin, onSelect, onOpenMap }: Props): ReactElement {
  const { data, isError, refetch } = useSearchAddressesQuery(
    query ? { q: query, lat: origin?.lat, lng: origin?.lng } : skipToken,
  );

  if (isError) return <ErrorView compact onRetry={refetch} />;
  if (!data) return <SkeletonRows count={4} />;
  if (data.items.length === 0) {
    return (
      <EmptyView
        compact
        illustration="search"
        title={t('address.noResults.title')}
        message={t('address.noResults.message')}
        action={{ label: t('address.setOnMap'), onPress: onOpenMap }}
      />
    );
  }
  return (
    <ListGroup>
      {data.items.map((address, index) => (
        <AddressOption key={index} icon="map-pin" address={address} onSelect={onSelect} />
      ))}
      <ListRow icon="map" title={t('address.setOnMap')} onPress={onOpenMap} />
    </ListGroup>
  );
}
