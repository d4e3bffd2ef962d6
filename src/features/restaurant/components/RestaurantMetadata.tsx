import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, RatingSummary, Row } from '../../../components';
import { formatMeters, formatMinorUnits, t } from '../../../i18n';
import type { Restaurant } from '../../../redux/api';

type Props = { restaurant: Restaurant };

export function RestaurantMetadata({ restaurant }: Props): ReactElement {
  const { rating, cuisine, distanceM, deliveryFee } = restaurant;
  const parts = [cuisine];
  if (distanceM !== undefined) {
    parts.push(formatMeters(distanceM));
  }
  if (deliveryFee !== undefined) {
    parts.push(t('food.deliveryFeeAmount', { fee: formatMinorUnits(deliveryFee) }));
  }
  return (
    <Row gap="xs" align="flex-start">
      <RatingSummary average={rating.average} count={rating.count} showCount />
      <AppText variant="metadata" color="textMuted" style={styles.text}>
        · {parts.join(' · ')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
