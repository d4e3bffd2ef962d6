import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Notice, Row, Surface, TitleBlock } from '../../../components';
import { t } from '../../../i18n';
import type { Restaurant } from '../../../redux/api';
import { spacing } from '../../../theme';
import { OpenPill } from '../../restaurant/components/OpenPill';
import { RestaurantMetadata } from '../../restaurant/components/RestaurantMetadata';
import { getOrderRestriction } from '../orderRestriction';
import { COVER_OVERFLOW } from './MenuTopBar';

const MAX_LARGE_TITLE_LENGTH = 28;

export function MenuHeader({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const restriction = getOrderRestriction(restaurant);
  return (
    <Column gap="md" style={styles.header}>
      <Surface gap="xs">
        <Row>
          <TitleBlock
            title={restaurant.name}
            variant={restaurant.name.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'sheetTitle'}
          />
          <OpenPill isOpen={restaurant.isOpen} />
        </Row>
        <RestaurantMetadata restaurant={restaurant} />
      </Surface>
      {restriction && (
        <Notice
          tone="warning"
          icon={restriction === 'closed' ? 'moon' : 'map-pin'}
          title={t(`food.menu.${restriction}Title`)}
          message={t(`food.menu.${restriction}Message`)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: COVER_OVERFLOW - spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
