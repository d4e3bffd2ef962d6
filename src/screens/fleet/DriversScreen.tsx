import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components';
import { ConsoleScaffold } from '../../features/fleet/components/ConsoleScaffold';
import { FleetDriverCard } from '../../features/fleet/components/FleetDriverCard';
import { FleetDriverList } from '../../features/fleet/components/FleetDriverList';
import { FleetMap } from '../../features/fleet/components/FleetMap';
import { getFleetDriverStatus } from '../../features/fleet/fleetLabels';
import { t } from '../../i18n';
import type { FleetInvite } from '../../redux/api';
import { spacing } from '../../theme';

const VIEWS = ['list', 'map'] as const;

export function DriversScreen(): ReactElement {
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');

  function renderDriver(driver: FleetInvite): ReactElement {
    return (
      <FleetDriverCard
        driver={driver}
        status={getFleetDriverStatus(driver)}
        onPress={() => navigation.navigate('FleetDriver', { inviteId: driver.id })}
      />
    );
  }

  return (
    <ConsoleScaffold title={t('fleet.tabs.drivers')}>
      <View style={[styles.viewSwitch, view === 'map' && styles.aboveMap]}>
        <SegmentedControl
          label={t('fleet.drivers.viewLabel')}
          options={VIEWS.map((value) => ({ value, label: t(`fleet.drivers.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' ? (
        <FleetDriverList
          renderItem={renderDriver}
          onInvite={() => navigation.navigate('DriverInvite')}
        />
      ) : (
        <FleetMap />
      )}
    </ConsoleScaffold>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  aboveMap: { paddingBottom: spacing.lg },
});
