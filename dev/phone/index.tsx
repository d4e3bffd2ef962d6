import { isRunningInExpoGo, registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { createNativeAdapters } from '../../src/services/native/createNativeAdapters';
import { createDevSlots } from '../shared/createDevSlots';
import { createSimulatedLocation } from '../shared/simulatedLocation';
import { adaptToExpoGo } from './adaptToExpoGo';
import { createSwitchableLocation } from './switchableLocation';

const nativeAdapters = createNativeAdapters();
const adapters = isRunningInExpoGo() ? adaptToExpoGo(nativeAdapters) : nativeAdapters;
const simulatedLocation = createSimulatedLocation();
const location = createSwitchableLocation(simulatedLocation, adapters.location);

const services = createServices({ ...adapters, location });
const slots = createDevSlots({ simulatedLocation, locationSwitch: location });

registerRootComponent(() => <App services={services} slots={slots} />);
