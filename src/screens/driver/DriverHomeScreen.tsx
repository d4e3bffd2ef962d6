import { useState, type ReactElement } from 'react';

import { Button, Column, ErrorView, MapPanel, MapTopBar, SkeletonRows } from '../../components';
import { DriverOverview } from '../../features/driver/components/DriverOverview';
import { OnlineStatusCard } from '../../features/driver/components/OnlineStatusCard';
import { OwnPositionMap } from '../../features/driver/components/OwnPositionMap';
import { getOnlineBlocker } from '../../features/driver/onlineBlocker';
import { useOnlineSwitch } from '../../features/driver/useOnlineSwitch';
import { useActiveRole } from '../../features/session/useActiveRole';
import { t } from '../../i18n';
import { useGetDriverProfileQuery } from '../../redux/api';

export function DriverHomeScreen(): ReactElement {
  const kind = useActiveRole() === 'partner' ? 'partner' : 'driver';
  const { data: driver, isError, refetch } = useGetDriverProfileQuery();
  const onlineSwitch = useOnlineSwitch(kind);
  const [panelHeight, setPanelHeight] = useState(0);
  const isOnline = driver?.online === true && driver.kind === kind;
  const canGoOnline = driver && !driver.online && !getOnlineBlocker(driver, kind);

  const footer = canGoOnline && (
    <Button
      label={t('driver.status.goOnline')}
      icon="power"
      requiresConnection
      busy={onlineSwitch.isSwitching}
      onPress={() => onlineSwitch.setOnline(true)}
    />
  );

  return (
    <Column flex>
      <OwnPositionMap kind={kind} isOnline={isOnline} bottomInset={panelHeight} />
      <MapTopBar>
        {driver && <OnlineStatusCard isOnline={isOnline} onlineSwitch={onlineSwitch} />}
      </MapTopBar>
      <MapPanel footer={footer} onHeightChange={setPanelHeight}>
        {driver && <DriverOverview driver={driver} kind={kind} onlineSwitch={onlineSwitch} />}
        {!driver && isError && <ErrorView compact onRetry={() => void refetch()} />}
        {!driver && !isError && <SkeletonRows count={2} />}
      </MapPanel>
    </Column>
  );
}
