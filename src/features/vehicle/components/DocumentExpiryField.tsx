import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, CircleButton, Column, Row } from '../../../components';
import { getToday, t } from '../../../i18n';
import { CONTROL_HEIGHT } from '../../../theme';
import { DateField } from '../../date/components/DateField';
import type { VehicleFormValues } from '../vehicleForm';

type Props = { control: Control<VehicleFormValues> };

export function DocumentExpiryField({ control }: Props): ReactElement {
  const { field } = useController({ control, name: 'docExpiry' });
  const hasExpired = field.value !== null && field.value < getToday();

  return (
    <Column gap="sm">
      <Row align="flex-end" gap="sm">
        <Column flex>
          <DateField
            label={t('vehicle.form.docExpiry')}
            placeholder={t('vehicle.form.docExpiryPlaceholder')}
            value={field.value ?? undefined}
            onChange={field.onChange}
          />
        </Column>
        {field.value !== null && (
          <Column justify="center" style={styles.clearButton}>
            <CircleButton
              icon="x"
              variant="neutral"
              label={t('vehicle.form.clearDocExpiry')}
              onPress={() => field.onChange(null)}
            />
          </Column>
        )}
      </Row>
      <AppText variant="metadata" color={hasExpired ? 'warning' : 'textMuted'}>
        {t(hasExpired ? 'vehicle.form.docExpiryPast' : 'vehicle.form.docExpiryHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  clearButton: { height: CONTROL_HEIGHT },
});
