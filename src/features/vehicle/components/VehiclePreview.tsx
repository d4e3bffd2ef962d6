import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { AppText, Column, GradientCard, Illustration, PlateBadge } from '../../../components';
import { t } from '../../../i18n';
import { normalizePlate, type VehicleFormValues } from '../vehicleForm';
import { getVehicleName, getVehicleSpecification } from '../vehicleLabels';

const BLANK_PLATE = '••• ••••';

type Props = { control: Control<VehicleFormValues> };

/** Shows the vehicle as it is typed. */
export function VehiclePreview({ control }: Props): ReactElement {
  const [plate, make, model, rideClass, seats] = useWatch({
    control,
    name: ['plate', 'make', 'model', 'rideClass', 'seats'],
  });

  return (
    <GradientCard>
      <Column flex gap="md" align="flex-start">
        <Column gap="none">
          <AppText variant="section" color="onGradient" numberOfLines={2}>
            {getVehicleName({ make, model }) || t('vehicle.form.previewName')}
          </AppText>
          <AppText variant="metadata" color="onGradientMuted">
            {getVehicleSpecification({ rideClass, seats })}
          </AppText>
        </Column>
        <PlateBadge plate={normalizePlate(plate) || BLANK_PLATE} />
      </Column>
      <Illustration name={rideClass} size={88} />
    </GradientCard>
  );
}
