import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyView } from '../../../components';
import { t } from '../../../i18n';

export function NoTripsView(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyView
      compact
      illustration="map"
      title={t('earnings.emptyTitle')}
      message={t('fleet.reports.emptyMessage')}
      action={{
        label: t('fleet.reports.viewDrivers'),
        onPress: () => navigation.navigate('RoleHome', { screen: 'Drivers' }),
      }}
    />
  );
}
