import type { ReactElement } from 'react';

import { AppText, Column, Illustration, Row, Skeleton, SkeletonGroup } from '../../../components';
import { t } from '../../../i18n';
import { radii } from '../../../theme';
import { QuoteErrorNotice } from '../../job/components/QuoteErrorNotice';
import { getRouteSummary } from '../../job/jobLabels';
import type { RideBooking } from '../useRideBooking';
import { RideOption } from './RideOption';

export function RideOptions({ booking }: { booking: RideBooking }): ReactElement {
  const { quote, quoteError } = booking;
  if (quote) {
    return (
      <>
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
        <Row justify="space-between">
          <Row gap="sm">
            <Illustration name="cash" size={24} />
            <AppText variant="label">{t('ride.booking.cash')}</AppText>
          </Row>
          <AppText variant="metadata" color="textMuted">
            {getRouteSummary(quote)}
          </AppText>
        </Row>
      </>
    );
  }
  if (quoteError) return <QuoteErrorNotice error={quoteError} onRetry={booking.refetchQuote} />;

  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={58} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
