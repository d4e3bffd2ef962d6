import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyView, SkeletonRows } from '../../../components';
import { t } from '../../../i18n';
import { useGetMenuQuery, type Restaurant } from '../../../redux/api';
import { useDeviceActions } from '../../device/useDeviceActions';
import { useOpenSwitch } from '../useOpenSwitch';

/** The empty order list, with the next step towards receiving an order. */
export function NoOrdersView({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const navigation = useNavigation();
  const { contactSupport } = useDeviceActions();
  const { setOpen } = useOpenSwitch(restaurant.id);
  const { data: menu, isLoading } = useGetMenuQuery(restaurant.id);

  if (isLoading) {
    return <SkeletonRows />;
  }
  if (restaurant.suspended) {
    return (
      <EmptyView
        illustration="noEntry"
        title={t('restaurant.orders.suspendedTitle')}
        message={t('restaurant.orders.suspendedMessage')}
        action={{
          label: t('common.contactSupport'),
          onPress: () => void contactSupport(),
        }}
      />
    );
  }
  if (menu?.categories.every(({ items }) => items.length === 0)) {
    return (
      <EmptyView
        illustration="cooking"
        title={t('restaurant.orders.noMenuTitle')}
        message={t('restaurant.orders.noMenuMessage')}
        action={{
          label: t('restaurant.orders.buildMenu'),
          onPress: () => navigation.navigate('RoleHome', { screen: 'MenuEditor' }),
        }}
      />
    );
  }
  if (!restaurant.isOpen) {
    return (
      <EmptyView
        illustration="sleeping"
        title={t('restaurant.orders.closedTitle')}
        message={t('restaurant.orders.closedMessage')}
        action={{
          label: t('restaurant.orders.openNow'),
          onPress: () => setOpen(true),
          requiresConnection: true,
        }}
      />
    );
  }
  return (
    <EmptyView
      illustration="bell"
      title={t('restaurant.orders.waitingTitle')}
      message={t('restaurant.orders.waitingMessage')}
    />
  );
}
