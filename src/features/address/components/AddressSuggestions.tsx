import type { ReactElement } from 'react';

import { EmptyView, ListGroup, ListRow, SkeletonRows } from '../../../components';
import { t } from '../../../i18n';
import type { Address } from '../../../redux/api';
import { LocationAccessNotice } from '../../location/components/LocationAccessNotice';
import { useLocationAccess } from '../../location/useLocationAccess';
import { useKnownAddresses } from '../useKnownAddresses';
import { AddressOption } from './AddressOption';
import { DeviceAddressOption } from './DeviceAddressOption';

type Props = {
  offersDeviceAddress: boolean;
  onSelect: (address: Address) => void;
  onOpenMap: () => void;
};

/** The content of address search while nothing is typed. */
export function AddressSuggestions({
  offersDeviceAddress,
  onSelect,
  onOpenMap,
}: Props): ReactElement {
  const access = useLocationAccess();
  const { saved, recent, isLoading } = useKnownAddresses();
  const canLocate = access === 'granted' || access === 'undetermined';
  const groups = [
    { title: t('address.saved'), addresses: saved },
    { title: t('address.recent'), addresses: recent },
  ].filter(({ addresses }) => addresses.length > 0);

  return (
    <>
      {offersDeviceAddress ? <LocationAccessNotice purpose="customer" /> : null}
      <ListGroup>
        {offersDeviceAddress && canLocate ? <DeviceAddressOption onSelect={onSelect} /> : null}
        <ListRow icon="map" title={t('address.setOnMap')} onPress={onOpenMap} />
      </ListGroup>
      {groups.map(({ title, addresses }) => (
        <ListGroup key={title} title={title}>
          {addresses.map((address, index) => (
            <AddressOption key={index} address={address} onSelect={onSelect} />
          ))}
        </ListGroup>
      ))}
      {isLoading ? <SkeletonRows count={3} /> : null}
      {!isLoading && groups.length === 0 ? (
        <EmptyView
          compact
          illustration="map"
          title={t('address.hint.title')}
          message={t('address.hint.message')}
        />
      ) : null}
    </>
  );
}
