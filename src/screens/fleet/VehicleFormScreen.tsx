import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { FormPlaceholder } from '../../components';
import { DriverAssignment } from '../../features/fleet/components/DriverAssignment';
import { DriverLinkCard } from '../../features/fleet/components/DriverLinkCard';
import { MissingRecordView } from '../../features/fleet/components/MissingRecordView';
import { useFleetId } from '../../features/fleet/useFleetId';
import { VehicleEditor } from '../../features/vehicle/components/VehicleEditor';
import { t } from '../../i18n';
import {
  isApiError,
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useUpdateVehicleMutation,
  type Vehicle,
  type VehicleInput,
} from '../../redux/api';
import type { ScreenProps } from '../screenProps';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>): ReactElement {
  const vehicleId = route.params?.vehicleId;
  const fleetId = useFleetId();
  const { currentData: vehicle, error, refetch } = useGetVehicleQuery(vehicleId ?? skipToken);
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const title = t(vehicleId ? 'fleet.vehicles.edit' : 'fleet.vehicles.add');

  function saveVehicle(vehicleInput: VehicleInput): Promise<Vehicle> {
    if (!vehicleId) return createVehicle({ id: fleetId, vehicleInput }).unwrap();
    const vehicleUpdate = { ...vehicleInput, docExpiry: vehicleInput.docExpiry ?? null };
    return updateVehicle({ id: vehicleId, vehicleUpdate }).unwrap();
  }

  if (isApiError(error) && error.status === 404) return <MissingRecordView record="vehicle" />;
  if (vehicleId && !vehicle) {
    return <FormPlaceholder title={title} isError={Boolean(error)} onRetry={refetch} />;
  }
  return (
    <VehicleEditor key={vehicleId} title={title} vehicle={vehicle} onSave={saveVehicle}>
      {vehicle?.driver && (
        <DriverLinkCard driver={vehicle.driver} subtitle={t('fleet.vehicles.driver')} />
      )}
      {vehicle?.active && !vehicle.driver && <DriverAssignment vehicle={vehicle} />}
    </VehicleEditor>
  );
}
