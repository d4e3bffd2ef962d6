import { useState, type ReactElement } from 'react';

import { ListRow, showToast } from '../../../components';
import { t } from '../../../i18n';
import { useLazyGetPinAddressQuery, type Address } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { useLocateDevice } from '../../location/useLocateDevice';

export function DeviceAddressOption({
  onSelect,
}: {
  onSelect: (address: Address) => void;
}): ReactElement {
  const locateDevice = useLocateDevice();
  const [getPinAddress] = useLazyGetPinAddressQuery();
  const [isLocating, setIsLocating] = useState(false);

  async function selectDeviceAddress(): Promise<void> {
    const position = await locateDevice();
    if (position)
      onSelect(await getPinAddress({ lat: position.lat, lng: position.lng }, true).unwrap());
    else showToast({ message: t('address.locateFailed') });
  }

  async function startLocating(): Promise<void> {
    setIsLocating(true);
    await runAction(selectDeviceAddress);
    setIsLocating(false);
  }

  return (
    <ListRow
      icon="navigation"
      title={t(isLocating ? 'address.locating' : 'address.currentLocation')}
      disabled={isLocating}
      onPress={() => void startLocating()}
    />
  );
}
