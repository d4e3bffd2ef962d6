import type { ReactElement } from 'react';

import { AppText, Button, useIsOffline } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { TripAddresses } from '../../address/useTripAddresses';
import { PriceChangeNotice } from '../../job/components/PriceChangeNotice';
import type { RideBooking } from '../useRideBooking';

function getDisabledReason(
  { pickup, drop, isLocating }: TripAddresses,
  isOffline: boolean,
): string | undefined {
  if (isOffline) return t('ride.booking.blocked.offline');
  if (!pickup) return t(isLocating ? 'address.locating' : 'ride.booking.blocked.pickup');
  return drop ? undefined : t('ride.booking.blocked.drop');
}

type Props = { addresses: TripAddresses; booking: RideBooking };

export function RideRequestFooter({ addresses, booking }: Props): ReactElement {
  const { option, rideClass } = booking;
  const disabledReason = getDisabledReason(addresses, useIsOffline());
  const label = option
    ? t('ride.booking.requestOption', {
        option: t(`job.rideClass.${rideClass}`),
        price: formatMinorUnits(option.total),
      })
    : t('ride.booking.request');

  return (
    <>
      {option && booking.hasPriceChanged ? <PriceChangeNotice total={option.total} /> : null}
      {disabledReason ? (
        <AppText variant="metadata" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
      <Button
        label={label}
        disabled={!option}
        busy={booking.isRequesting}
        requiresConnection
        onPress={booking.requestRide}
      />
    </>
  );
}
