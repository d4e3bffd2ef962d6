import { useState, type ReactElement } from 'react';

import { Column, ErrorView, MapPanel, SkeletonRows } from '../../../components';
import { useListFleetPositionsQuery } from '../../../redux/api';
import { spacing } from '../../../theme';
import { getFirstName } from '../../job/jobLabels';
import { MapCanvas } from '../../map/components/MapCanvas';
import { VehicleMarker } from '../../map/components/VehicleMarker';
import { STALE_POSITION_MS } from '../../map/positionAge';
import { getActivityStatus } from '../fleetLabels';
import { POSITION_POLLING_INTERVAL_MS, useActivityPolling } from '../useActivityPolling';
import { useFleetId } from '../useFleetId';
import { FleetMapSummary } from './FleetMapSummary';

export function FleetMap(): ReactElement {
  const { data, isError, refetch } = useListFleetPositionsQuery(
    useFleetId(),
    useActivityPolling(POSITION_POLLING_INTERVAL_MS),
  );
  const [selectedInviteId, setSelectedInviteId] = useState<string>();
  const [panelHeight, setPanelHeight] = useState(0);
  const positions = data?.items ?? [];
  const selectedPosition = positions.find(({ inviteId }) => inviteId === selectedInviteId);
  const placeholder = isError ? (
    <ErrorView compact onRetry={refetch} />
  ) : (
    <SkeletonRows count={1} />
  );

  return (
    <Column flex>
      <MapCanvas fitPoints={positions} topInset={spacing.sm} bottomInset={panelHeight}>
        {positions.map((position) => (
          <VehicleMarker
            key={position.inviteId}
            position={position}
            kind={position.kind}
            isOwn={position.activity === 'on_job'}
            isStale={position.ageMs > STALE_POSITION_MS}
            caption={position === selectedPosition ? getFirstName(position.name) : undefined}
            accessibilityLabel={`${position.name}, ${getActivityStatus(position.activity).label}`}
            onPress={() => setSelectedInviteId(position.inviteId)}
          />
        ))}
      </MapCanvas>
      <MapPanel onHeightChange={setPanelHeight}>
        {data ? (
          <FleetMapSummary positions={positions} selectedPosition={selectedPosition} />
        ) : (
          placeholder
        )}
      </MapPanel>
    </Column>
  );
}
