import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow, showToast, SkeletonRows, Toggle } from '../../src/components';
import { runAction } from '../../src/features/connection/runAction';
import { useLocateDevice } from '../../src/features/location/useLocateDevice';
import { devApi } from './devApi';

/** Chooses between the simulated position and the device's own. */
export type LocationSwitch = {
  isReal: () => boolean;
  setIsReal: (isReal: boolean) => Promise<void>;
};

export function SimulationSettings({
  locationSwitch,
}: {
  locationSwitch?: LocationSwitch;
}): ReactElement {
  const { data: simulation } = devApi.useGetSimulationQuery();
  const [updateSimulation] = devApi.useUpdateSimulationMutation();
  const [isRealLocation, setIsRealLocation] = useState(locationSwitch?.isReal() ?? false);
  const locateDevice = useLocateDevice();

  async function switchLocation(isReal: boolean, enabled: boolean): Promise<void> {
    setIsRealLocation(isReal);
    await locationSwitch?.setIsReal(isReal);
    const position = await locateDevice();
    if (position) {
      await updateSimulation({ enabled, lat: position.lat, lng: position.lng }).unwrap();
    } else {
      showToast({ message: 'This phone gave no position. Check its location settings.' });
    }
  }

  if (!simulation) {
    return <SkeletonRows count={1} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon="users"
        title="Simulation"
        subtitle="Plays the other roles"
        trailing={
          <Toggle
            label="Simulation"
            value={simulation.enabled}
            onChange={(enabled) =>
              void runAction(() => updateSimulation({ ...simulation, enabled }).unwrap())
            }
          />
        }
      />
      {locationSwitch && (
        <ListRow
          icon="crosshair"
          title="Use my real location"
          subtitle="Moves the simulation to where you are"
          trailing={
            <Toggle
              label="Use my real location"
              value={isRealLocation}
              onChange={(isReal) =>
                void runAction(() => switchLocation(isReal, simulation.enabled))
              }
            />
          }
        />
      )}
    </ListGroup>
  );
}
