import type { ReactElement } from 'react';

import { FormScaffold } from '../../components';
import { useTripAddresses } from '../../features/address/useTripAddresses';
import { ParcelFields } from '../../features/parcel/components/ParcelFields';
import { ParcelPriceSummary } from '../../features/parcel/components/ParcelPriceSummary';
import { ParcelRouteCard } from '../../features/parcel/components/ParcelRouteCard';
import { useParcelBooking } from '../../features/parcel/useParcelBooking';
import { useParcelForm } from '../../features/parcel/useParcelForm';
import { formatMinorUnits, t } from '../../i18n';

export function SendItemScreen(): ReactElement {
  const addresses = useTripAddresses('parcel');
  const form = useParcelForm();
  const booking = useParcelBooking(addresses, form);
  const { total } = booking;

  return (
    <FormScaffold
      title={t('parcel.title')}
      subtitle={t('parcel.subtitle')}
      footer={<ParcelPriceSummary booking={booking} />}
      submitLabel={
        total === undefined
          ? t('parcel.request')
          : t('parcel.requestWithPrice', { price: formatMinorUnits(total) })
      }
      submitDisabled={total === undefined}
      isSubmitting={booking.isRequesting}
      onSubmit={booking.requestParcel}
    >
      <ParcelRouteCard addresses={addresses} quote={booking.quote} />
      <ParcelFields control={form.control} />
    </FormScaffold>
  );
}
