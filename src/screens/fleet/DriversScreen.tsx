import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components';
import { ConsoleScaffold } from '../../features/fleet/components/ConsoleScaffold';
import { FleetDriverList } from '../../features/fleet/components/FleetDriverList';
import { FleetMap } from '../../features/fleet/components/FleetMap';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const VIEWS = ['list', 'map'] as const;

export function DriversScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');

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
      {view === 'list' ? <FleetDriverList /> : <FleetMap />}
    </ConsoleScaffold>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  aboveMap: { paddingBottom: spacing.lg },
});
