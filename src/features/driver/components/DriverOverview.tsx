import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import type { DriverKind, DriverProfile } from '../../../redux/api';
import { CurrentJobCard } from '../../jobProgress/components/CurrentJobCard';
import { LocationAccessNotice } from '../../location/components/LocationAccessNotice';
import { getOnlineBlocker } from '../onlineBlocker';
import type { OnlineSwitch } from '../useOnlineSwitch';
import { AvailabilityHeader } from './AvailabilityHeader';
import { CurrentVehicleRow } from './CurrentVehicleRow';
import { MembershipSheet } from './MembershipSheet';
import { OnlineBlockerNotice } from './OnlineBlockerNotice';

type Props = { driver: DriverProfile; kind: DriverKind; onlineSwitch: OnlineSwitch };

/** The content of the home panel: what the driver is doing, with which vehicle and for whom. */
export function DriverOverview({ driver, kind, onlineSwitch }: Props): ReactElement {
  const [isFleetSheetVisible, setIsFleetSheetVisible] = useState(false);
  const openFleetSheet = (): void => setIsFleetSheetVisible(true);
  const blocker = getOnlineBlocker(driver, kind);

  return (
    <>
      {driver.activeJobId && <CurrentJobCard jobId={driver.activeJobId} />}
      {blocker && (
        <OnlineBlockerNotice
          blocker={blocker}
          onlineSwitch={onlineSwitch}
          onOpenFleet={openFleetSheet}
        />
      )}
      {!driver.activeJobId && !blocker && (
        <AvailabilityHeader kind={kind} isOnline={driver.online} />
      )}
      <LocationAccessNotice purpose="driver" />
      <ListGroup>
        <CurrentVehicleRow vehicle={driver.vehicle} />
        {driver.fleetName && (
          <ListRow
            icon="users"
            title={driver.fleetName}
            subtitle={t('driver.membership.summary')}
            onPress={openFleetSheet}
          />
        )}
      </ListGroup>
      {driver.fleetName && (
        <MembershipSheet
          visible={isFleetSheetVisible}
          fleetName={driver.fleetName}
          onClose={() => setIsFleetSheetVisible(false)}
        />
      )}
    </>
  );
}
