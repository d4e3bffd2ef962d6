import type { ReactElement } from 'react';

import { FormPlaceholder, Notice } from '../../components';
import { VehicleEditor } from '../../features/vehicle/components/VehicleEditor';
import { getVehicleName } from '../../features/vehicle/vehicleLabels';
import { t } from '../../i18n';
import { useGetDriverProfileQuery, useSaveOwnVehicleMutation } from '../../redux/api';

export function OwnVehicleScreen(): ReactElement {
  const { data: driver, isError, refetch } = useGetDriverProfileQuery();
  const [saveOwnVehicle] = useSaveOwnVehicleMutation();
  const title = t('driver.ownVehicle.title');

  if (!driver) {
    return <FormPlaceholder title={title} isError={isError} onRetry={refetch} />;
  }
  return (
    <VehicleEditor
      title={title}
      vehicle={driver.ownVehicle}
      onSave={(input) => saveOwnVehicle(input).unwrap()}
    >
      {driver.fleetName && driver.vehicle?.fleetId && (
        <Notice
          message={t('driver.ownVehicle.fleetVehicleNotice', {
            vehicle: getVehicleName(driver.vehicle),
            fleet: driver.fleetName,
          })}
        />
      )}
    </VehicleEditor>
  );
}
