import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { CircleButton, FormScaffold, showToast } from '../../../components';
import { t } from '../../../i18n';
import type { Vehicle, VehicleInput } from '../../../redux/api';
import { runAction } from '../../connection/runAction';
import { createVehicleFormValues, toVehicleInput, type VehicleFormValues } from '../vehicleForm';
import { DeleteVehicleSheet } from './DeleteVehicleSheet';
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

/** A full-screen vehicle form that goes back after a save or a deletion. */
export function VehicleEditor({ title, vehicle, onSave, children }: Props): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: createVehicleFormValues(vehicle) });
  const { isDirty, isSubmitting } = form.formState;
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);

  async function saveVehicle(values: VehicleFormValues): Promise<void> {
    await onSave(toVehicleInput(values));
    showToast({ message: t('vehicle.form.saved'), tone: 'success' });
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
          <CircleButton
            icon="trash-2"
            variant="neutral"
            label={t('vehicle.deletion.action')}
            onPress={() => setIsDeleteSheetVisible(true)}
          />
        )
      }
      submitLabel={t('vehicle.form.save')}
      onSubmit={submitForm}
      isSubmitting={isSubmitting}
      isDirty={isDirty && !isDeleteSheetVisible}
    >
      <VehiclePreview control={form.control} />
      {children}
      <VehicleFields form={form} />
      {vehicle && (
        <DeleteVehicleSheet
          visible={isDeleteSheetVisible}
          vehicle={vehicle}
          onDeleted={navigation.goBack}
          onClose={() => setIsDeleteSheetVisible(false)}
        />
      )}
    </FormScaffold>
  );
}
