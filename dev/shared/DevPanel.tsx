import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';

import { Icon, ListGroup, ListRow, ModalSheet, Notice, Touchable } from '../../src/components';
import { formatPhone } from '../../src/features/phone/phoneInput';
import { selectDriverProfile } from '../../src/redux/api/selectors';
import { useAppSelector } from '../../src/redux/hooks';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../src/theme';
import { devApi } from './devApi';
import type { SimulatedLocation } from './simulatedLocation';
import { SimulationSettings, type LocationSwitch } from './SimulationSettings';
import { useSimulatedDriving } from './useSimulatedDriving';

export type DevPanelProps = {
  simulatedLocation: SimulatedLocation;
  locationSwitch?: LocationSwitch;
};

/** A tab in the screen's right gutter that opens the simulation's controls. */
export function DevPanel({ simulatedLocation, locationSwitch }: DevPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  useSimulatedDriving(simulatedLocation);

  return (
    <>
      <Touchable
        label="Dev tools"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="tool" size={11} color="onInverse" />
      </Touchable>
      <ModalSheet
        visible={isOpen}
        title="Dev tools"
        subtitle="Not part of the released app"
        onClose={() => setIsOpen(false)}
      >
        <SimulatedDropCode />
        <SimulationSettings locationSwitch={locationSwitch} />
        <InvitableDrivers />
      </ModalSheet>
    </>
  );
}

function SimulatedDropCode(): ReactElement | null {
  const jobId = useAppSelector((state) => selectDriverProfile(state)?.activeJobId);
  const { currentData } = devApi.useGetSimulatedDropCodeQuery(jobId ?? skipToken);
  return currentData?.dropCode ? (
    <Notice
      icon="key"
      title={`Drop-off code ${currentData.dropCode}`}
      message="The simulated customer would tell you this at the door."
    />
  ) : null;
}

function InvitableDrivers(): ReactElement | null {
  const { data } = devApi.useListInvitableDriversQuery();
  return data?.items.length ? (
    <ListGroup title="Drivers who accept any fleet's invite">
      {data.items.map(({ name, phone }) => (
        <ListRow key={phone} icon="user-plus" title={name} subtitle={formatPhone(phone)} />
      ))}
    </ListGroup>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: spacing.lg,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.inverse,
  },
}));
