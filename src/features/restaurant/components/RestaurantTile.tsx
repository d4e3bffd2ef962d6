import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Restaurant } from '../../../redux/api';
import { spacing } from '../../../theme';
import { getRestaurantAccessibleName } from '../restaurantLabels';
import { OpenPill } from './OpenPill';
import { RestaurantCover } from './RestaurantCover';
import { RestaurantMetadata } from './RestaurantMetadata';

export const TILE_COVER_HEIGHT = 136;

export function RestaurantTile({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const navigation = useNavigation();
  return (
    <Surface
      padding="none"
      label={getRestaurantAccessibleName(restaurant)}
      onPress={() => navigation.navigate('Menu', { restaurantId: restaurant.id })}
    >
      <View style={!restaurant.isOpen && styles.closed}>
        <RestaurantCover restaurant={restaurant} height={TILE_COVER_HEIGHT} />
      </View>
      <Column gap="xs" style={styles.body}>
        <Row>
          <TitleBlock title={restaurant.name} variant="section" numberOfLines={2} />
          <OpenPill isOpen={restaurant.isOpen} />
        </Row>
        <RestaurantMetadata restaurant={restaurant} />
        {restaurant.matchedDish !== undefined && (
          <AppText variant="label" color="accent" numberOfLines={1}>
            {t('food.restaurants.serves', { dish: restaurant.matchedDish })}
          </AppText>
        )}
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  closed: { opacity: 0.45 },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
