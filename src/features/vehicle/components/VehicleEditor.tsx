import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DeleteButton, FormScaffold, showToast } from '../../../components';
import { t } from '../../../i18n';
import { useDeleteVehicleMutation, type Vehicle, type VehicleInput } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { createVehicleFormValues, toVehicleInput, type VehicleFormValues } from '../vehicleForm';
import { VehicleFields } from './VehicleFields';
import { VehiclePreview } from './VehiclePreview';

type Props = {
  title: string;
  /** The vehicle to edit; undefined for a new one. */
  vehicle: Vehicle | undefined;
  onSave: (input: VehicleInput) => Promise<unknown>;
  /** Shown between the preview and the fields. */
  children?: ReactNode;
};

function describeDeletion({ driver }: Vehicle): string {
  return driver
    ? t('vehicle.deletion.assignedMessage', { name: driver.name })
    : t('vehicle.deletion.message');
}

/** A full-screen vehicle form that goes back after a save or a deletion. */
export function VehicleEditor({ title, vehicle, onSave, children }: Props): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: createVehicleFormValues(vehicle) });
  const { isDirty, isSubmitting } = form.formState;
  const [deleteVehicle, deletion] = useDeleteVehicleMutation();
  const isDeleting = deletion.isLoading || deletion.isSuccess;

  async function saveVehicle(values: VehicleFormValues): Promise<void> {
    await onSave(toVehicleInput(values));
    showToast({ message: t('vehicle.form.saved'), tone: 'success' });
    navigation.goBack();
  }

  async function deleteAndClose(id: string): Promise<void> {
    await deleteVehicle(id).unwrap();
    showToast({ message: t('vehicle.deletion.done'), tone: 'success' });
    navigation.goBack();
  }

  function submitForm(): void {
    void runAction(form.handleSubmit(saveVehicle), {
      duplicate_plate: ({ message }) => form.setError('plate', { message }, { shouldFocus: true }),
    });
  }

  return (
    <FormScaffold
      title={title}
      actions={
        vehicle && (
          <DeleteButton
            label={t('vehicle.deletion.action')}
            title={t('vehicle.deletion.title', { plate: vehicle.plate })}
            message={describeDeletion(vehicle)}
            busy={isDeleting}
            onConfirm={() => runAction(() => deleteAndClose(vehicle.id))}
          />
        )
      }
      submitLabel={t('vehicle.form.save')}
      onSubmit={submitForm}
      isSubmitting={isSubmitting}
      isDirty={isDirty && !isDeleting}
    >
      <VehiclePreview control={form.control} />
      {children}
      <VehicleFields form={form} />
    </FormScaffold>
  );
}
