import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormIntro, FormScaffold, ListGroup, ListRow, OptionTiles, Toggle } from '../../components';
import { runAction } from '../../features/connection/runAction';
import { useProfile } from '../../features/session/useProfile';
import { useOpenRoleHome } from '../../features/session/useOpenRoleHome';
import { VehicleFields } from '../../features/vehicle/components/VehicleFields';
import {
  createVehicleFormValues,
  toVehicleInput,
  type VehicleFormValues,
} from '../../features/vehicle/vehicleForm';
import { t } from '../../i18n';
import { useRegisterDriverMutation, type DriverKind } from '../../redux/api';
import { selectDriverProfile } from '../../redux/api/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../screenProps';

const KIND_OPTIONS = [
  { value: 'driver', illustration: 'comfort' },
  { value: 'partner', illustration: 'bike' },
] as const;

export function DriverFormScreen({ route }: ScreenProps<'DriverForm'>): ReactElement {
  const openRoleHome = useOpenRoleHome();
  const defaultKind = useProfile().roles.includes('driver') ? 'partner' : 'driver';
  const [registerDriver] = useRegisterDriverMutation();
  const [kind, setKind] = useState<DriverKind>(route.params?.kind ?? defaultKind);
  // An account has one own vehicle, which a second role must not replace.
  const canAddVehicle = !useAppSelector(selectDriverProfile)?.ownVehicle;
  // Until the switch is used, a vehicle is included for rides only.
  const [hasVehicle = canAddVehicle && kind === 'driver', setHasVehicle] = useState<boolean>();
  const form = useForm({ defaultValues: createVehicleFormValues() });

  async function registerRole(values: VehicleFormValues): Promise<void> {
    const vehicle = hasVehicle ? toVehicleInput(values) : undefined;
    await registerDriver({ kind, vehicle }).unwrap();
    openRoleHome(kind);
  }

  return (
    <FormScaffold
      title={t(`driver.form.title.${kind}`)}
      submitLabel={t(`driver.form.submit.${kind}`)}
      onSubmit={() => void runAction(form.handleSubmit(registerRole))}
      isSubmitting={form.formState.isSubmitting}
      isDirty={form.formState.isDirty}
    >
      <FormIntro
        illustration="moneyBag"
        title={t('driver.form.introTitle')}
        message={t('driver.form.introMessage')}
      />
      <OptionTiles
        label={t('driver.form.kindLabel')}
        options={KIND_OPTIONS.map((option) => ({
          ...option,
          label: t(`driver.form.kind.${option.value}`),
          description: t(`driver.form.kindDescription.${option.value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {canAddVehicle && (
        <ListGroup>
          <ListRow
            title={t('driver.form.hasVehicle')}
            subtitle={t(`driver.form.vehicleHint.${kind}`)}
            trailing={
              <Toggle
                label={t('driver.form.hasVehicle')}
                value={hasVehicle}
                onChange={setHasVehicle}
              />
            }
          />
        </ListGroup>
      )}
      {hasVehicle && <VehicleFields form={form} />}
    </FormScaffold>
  );
}
