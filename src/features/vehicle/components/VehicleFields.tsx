import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { AppText, Column, FormTextField, requireText, Row, SelectField } from '../../../components';
import { t } from '../../../i18n';
import type { RideClass } from '../../../redux/api';
import { DEFAULT_SEAT_COUNTS, validatePlate, type VehicleFormValues } from '../vehicleForm';
import { DocumentExpiryField } from './DocumentExpiryField';

const RIDE_CLASSES: RideClass[] = ['economy', 'comfort', 'xl', 'bike'];
const MAX_NAME_LENGTH = 60;
const SEAT_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

type Props = { form: UseFormReturn<VehicleFormValues> };

export function VehicleFields({ form: { control, setFocus } }: Props): ReactElement {
  const { field: rideClass } = useController({ control, name: 'rideClass' });
  const { field: seats } = useController({ control, name: 'seats' });

  function selectRideClass(nextClass: RideClass): void {
    const hasDefaultSeatCount = seats.value === DEFAULT_SEAT_COUNTS[rideClass.value];
    if (hasDefaultSeatCount) seats.onChange(DEFAULT_SEAT_COUNTS[nextClass]);
    rideClass.onChange(nextClass);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="plate"
        rules={{ validate: validatePlate }}
        label={t('vehicle.form.plate')}
        placeholder={t('vehicle.form.platePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('make')}
      />
      <Row align="flex-start">
        <Column flex>
          <FormTextField
            control={control}
            name="make"
            rules={{ validate: requireText }}
            label={t('vehicle.form.make')}
            placeholder={t('vehicle.form.makePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('model')}
          />
        </Column>
        <Column flex>
          <FormTextField
            control={control}
            name="model"
            rules={{ validate: requireText }}
            label={t('vehicle.form.model')}
            placeholder={t('vehicle.form.modelPlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Column>
      </Row>
      <Row>
        <Column flex>
          <SelectField
            label={t('vehicle.form.rideClass')}
            options={RIDE_CLASSES.map((value) => ({ value, label: t(`job.rideClass.${value}`) }))}
            value={rideClass.value}
            onChange={selectRideClass}
          />
        </Column>
        <Column flex>
          <SelectField
            label={t('vehicle.form.seats')}
            options={SEAT_COUNTS.map((value) => ({ value, label: String(value) }))}
            value={seats.value}
            onChange={seats.onChange}
          />
        </Column>
      </Row>
      {rideClass.value === 'bike' && (
        <AppText variant="metadata" color="textMuted">
          {t('vehicle.form.bikeHint')}
        </AppText>
      )}
      <DocumentExpiryField control={control} />
    </>
  );
}
