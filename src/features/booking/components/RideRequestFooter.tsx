import type { ReactElement } from 'react';

import { AppText, Button, Illustration, Row, useIsOffline } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { TripAddresses } from '../../address/useTripAddresses';
import { PriceChangeNotice } from '../../job/components/PriceChangeNotice';
import { getRouteSummary } from '../../job/jobLabels';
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
  const { quote, option, rideClass } = booking;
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
      {quote && !disabledReason ? (
        <Row justify="space-between">
          <Row gap="sm">
            <Illustration name="cash" size={24} />
            <AppText variant="label">{t('ride.booking.cash')}</AppText>
          </Row>
          <AppText variant="metadata" color="textMuted">
            {getRouteSummary(quote)}
          </AppText>
        </Row>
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
