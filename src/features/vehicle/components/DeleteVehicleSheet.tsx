import type { ReactElement } from 'react';

import { ConfirmSheet, showToast } from '../../../components';
import { t } from '../../../i18n';
import { useDeleteVehicleMutation, type Vehicle } from '../../../redux/api';
import { runAction } from '../../connection/runAction';

type Props = { visible: boolean; vehicle: Vehicle; onDeleted: () => void; onClose: () => void };

export function DeleteVehicleSheet({ visible, vehicle, onDeleted, onClose }: Props): ReactElement {
  const [deleteVehicle, { isLoading }] = useDeleteVehicleMutation();

  async function confirmDeletion(): Promise<void> {
    await deleteVehicle(vehicle.id).unwrap();
    showToast({ message: t('vehicle.deletion.done'), tone: 'success' });
    onDeleted();
  }

  return (
    <ConfirmSheet
      visible={visible}
      illustration="trash"
      title={t('vehicle.deletion.title', { plate: vehicle.plate })}
      message={
        vehicle.driver
          ? t('vehicle.deletion.assignedMessage', { name: vehicle.driver.name })
          : t('vehicle.deletion.message')
      }
      confirmLabel={t('common.delete')}
      destructive
      requiresConnection
      busy={isLoading}
      onConfirm={() => void runAction(confirmDeletion)}
      onClose={onClose}
    />
  );
}
