import type { ReactElement } from 'react';

import { Column, ErrorView, Notice, Skeleton, SkeletonGroup } from '../../../components';
import { t } from '../../../i18n';
import { isApiError } from '../../../redux/api';
import { radii } from '../../../theme';
import type { RideBooking } from '../useRideBooking';
import { RideOption } from './RideOption';

export function RideOptions({ booking }: { booking: RideBooking }): ReactElement {
  const { quote, quoteError } = booking;
  if (quote) {
    return (
      <Column gap="none" role="radiogroup" aria-label={t('ride.booking.options')}>
        {quote.options.map((option) => (
          <RideOption
            key={option.rideClass}
            option={option}
            isSelected={option === booking.option}
            onSelect={booking.selectRideClass}
          />
        ))}
      </Column>
    );
  }
  // A 400 names what is wrong with the addresses, such as being too close; a retry cannot help.
  if (isApiError(quoteError) && quoteError.status === 400)
    return <Notice tone="warning" message={quoteError.message} />;
  if (quoteError) return <ErrorView compact onRetry={booking.refetchQuote} />;

  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={58} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
