import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, RatingSummary, Row } from '../../../components';
import type { Restaurant } from '../../../redux/api';
import { getRestaurantSubtitle } from '../restaurantLabels';

type Props = { restaurant: Restaurant };

export function RestaurantMetadata({ restaurant }: Props): ReactElement {
  const { rating } = restaurant;
  return (
    <Row gap="xs" align="flex-start">
      <RatingSummary average={rating.average} count={rating.count} />
      <AppText variant="metadata" color="textMuted" style={styles.text}>
        · {getRestaurantSubtitle(restaurant)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
