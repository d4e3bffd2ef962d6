import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, ListGroup, ListRow, ModalSheet, Pill, Row } from '../../../components';
import { t } from '../../../i18n';
import type { FleetInvite } from '../../../redux/api';
import { spacing } from '../../../theme';
import { VehicleSummary } from '../../vehicle/components/VehicleSummary';
import { getDocumentWarning } from '../../vehicle/vehicleLabels';
import { getFleetDriverName } from '../fleetLabels';
import { useFleetDriverUpdate } from '../useFleetDriverUpdate';
import { VehiclePicker } from './VehiclePicker';

export function VehicleAssignment({ driver }: { driver: FleetInvite }): ReactElement {
  const { updateDriver, pendingUpdate } = useFleetDriverUpdate(driver);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);
  const closePicker = (): void => setIsPickerVisible(false);
  const documentWarning = driver.vehicle && getDocumentWarning(driver.vehicle);

  return (
    <>
      <ListGroup title={t('fleet.driver.vehicle')}>
        {driver.vehicle ? (
          <Column style={styles.assignment}>
            <VehicleSummary vehicle={driver.vehicle} />
            {documentWarning && <Pill {...documentWarning} icon="alert-circle" />}
            <Row gap="sm">
              <Button
                label={t('fleet.driver.change')}
                variant="soft"
                size="compact"
                onPress={openPicker}
                style={styles.button}
              />
              <Button
                label={t('fleet.driver.unassign')}
                variant="neutral"
                size="compact"
                requiresConnection
                busy={pendingUpdate !== undefined}
                onPress={() => updateDriver({ vehicleId: null })}
                style={styles.button}
              />
            </Row>
          </Column>
        ) : (
          <ListRow
            icon="plus"
            title={t('fleet.driver.assign')}
            subtitle={t('fleet.driver.assignHint')}
            onPress={openPicker}
          />
        )}
      </ListGroup>
      <ModalSheet
        visible={isPickerVisible}
        title={t('fleet.driver.assign')}
        subtitle={t('fleet.picker.subtitle', { name: getFleetDriverName(driver) })}
        scrollable={false}
        onClose={closePicker}
      >
        <VehiclePicker driver={driver} onClose={closePicker} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  assignment: { padding: spacing.md },
  button: { flex: 1 },
});
