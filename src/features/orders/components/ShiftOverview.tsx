import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Notice } from '../../../components';
import { formatMinorUnits, t } from '../../../i18n';
import type { RestaurantSummary } from '../../../redux/api';

type Props = { summary?: RestaurantSummary; isOpen: boolean };

export function ShiftOverview({ summary, isOpen }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="bar-chart-2"
          title={t('restaurant.history.title')}
          subtitle={
            summary &&
            t('restaurant.history.todayTotal', { total: formatMinorUnits(summary.todayTotal) })
          }
          onPress={() => navigation.navigate('OrderHistory')}
        />
      </ListGroup>
      {isOpen && (
        <Notice tone="success" icon="volume-2" message={t('restaurant.orders.keepAppOpen')} />
      )}
    </>
  );
}
