import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import { formatMeters } from '../../../i18n';
import type { Address, SavedAddress } from '../../../redux/api';
import { getSavedAddressIcon } from '../savedAddressIcon';

type Props = {
  address: Address | SavedAddress;
  /** The icon of an address that is not saved. */
  icon?: 'clock' | 'map-pin';
  onSelect: (address: Address) => void;
};

export function AddressOption({ address, icon = 'clock', onSelect }: Props): ReactElement {
  const onPress = (): void => onSelect(address);
  if ('label' in address) {
    return (
      <ListRow
        icon={getSavedAddressIcon(address.label)}
        title={address.label}
        subtitle={address.text}
        onPress={onPress}
      />
    );
  }
  const distance = address.distanceM === undefined ? undefined : formatMeters(address.distanceM);
  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={address.text}
      subtitle={[distance, address.detail].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
