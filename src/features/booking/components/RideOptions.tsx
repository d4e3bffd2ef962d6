import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Illustration, Row, Skeleton, SkeletonGroup } from '../../../components';
import { t } from '../../../i18n';
import { radii, spacing } from '../../../theme';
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
        <Row key={index} style={styles.skeletonRow}>
          <Skeleton width={54} height={44} radius={radii.control} />
          <Column flex gap="sm">
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={12} />
          </Column>
          <Skeleton width={44} height={18} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { padding: spacing.md },
});
