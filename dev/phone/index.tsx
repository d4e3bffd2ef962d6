import { isRunningInExpoGo, registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { createNativeAdapters } from '../../src/services/native/createNativeAdapters';
import { createDevSlots } from '../shared/createDevSlots';
import { createForegroundTracking } from '../shared/foregroundTracking';
import { createSimulatedLocation } from '../shared/simulatedLocation';
import { createSwitchableLocation } from './switchableLocation';

const nativeAdapters = createNativeAdapters();

// Expo Go has no background location.
const realLocation = isRunningInExpoGo()
  ? { ...nativeAdapters.location, ...createForegroundTracking(nativeAdapters.location.getPosition) }
  : nativeAdapters.location;
const simulatedLocation = createSimulatedLocation();
const location = createSwitchableLocation(simulatedLocation, realLocation);

const services = createServices({ ...nativeAdapters, location });
const slots = createDevSlots({ simulatedLocation, locationSwitch: location });

registerRootComponent(() => <App services={services} slots={slots} />);
