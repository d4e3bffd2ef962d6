import { useState } from 'react';

import { showToast } from '../../components';
import { t } from '../../i18n';
import { useSetDriverOnlineMutation, type DriverKind } from '../../redux/api';
import { useAdapters } from '../../services/AdaptersContext';
import { runAction } from '../connection/runAction';
import { useLocateDevice } from '../location/useLocateDevice';

export type OnlineSwitch = { setOnline: (online: boolean) => void; isSwitching: boolean };

export function useOnlineSwitch(kind: DriverKind): OnlineSwitch {
  const { haptics } = useAdapters();
  const locateDevice = useLocateDevice();
  const [setDriverOnline] = useSetDriverOnlineMutation();
  const [isSwitching, setIsSwitching] = useState(false);

  async function goOnline(): Promise<void> {
    const position = await locateDevice();
    if (!position) {
      showToast({ message: t('driver.status.noPosition') });
      return;
    }
    await setDriverOnline({ online: true, kind, lat: position.lat, lng: position.lng }).unwrap();
    haptics.play('success');
  }

  async function goOffline(): Promise<void> {
    await setDriverOnline({ online: false }).unwrap();
  }

  function setOnline(online: boolean): void {
    void runAction(() => {
      setIsSwitching(true);
      return (online ? goOnline() : goOffline()).finally(() => setIsSwitching(false));
    });
  }

  return { setOnline, isSwitching };
}
