import type { ReactElement } from 'react';

import { Notice } from '../../components';
import { VehicleEditor } from '../../features/vehicle/components/VehicleEditor';
import { VehicleEditorFallback } from '../../features/vehicle/components/VehicleEditorFallback';
import { getVehicleName } from '../../features/vehicle/vehicleLabels';
import { t } from '../../i18n';
import { useGetDriverProfileQuery, useSaveOwnVehicleMutation } from '../../redux/api';

export function OwnVehicleScreen(): ReactElement {
  const { data: driver, isError, refetch } = useGetDriverProfileQuery();
  const [saveOwnVehicle] = useSaveOwnVehicleMutation();
  const title = t('driver.ownVehicle.title');

  if (!driver) {
    return <VehicleEditorFallback title={title} isError={isError} onRetry={() => void refetch()} />;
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
