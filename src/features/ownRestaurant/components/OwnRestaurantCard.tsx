import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, RatingSummary, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Restaurant } from '../../../redux/api';
import { spacing } from '../../../theme';
import { RestaurantCover } from '../../restaurant/components/RestaurantCover';

export function OwnRestaurantCard({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const navigation = useNavigation();
  const { cuisine, addressText, rating } = restaurant;
  return (
    <Surface padding="none" onPress={() => navigation.navigate('RestaurantForm')}>
      <RestaurantCover restaurant={restaurant} height={120} />
      <Row gap="sm" style={styles.body}>
        <TitleBlock
          title={t('restaurant.details.editTitle')}
          subtitle={`${cuisine} · ${addressText}`}
          numberOfLines={2}
        />
        <RatingSummary average={rating.average} count={rating.count} showCount={false} />
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
});
