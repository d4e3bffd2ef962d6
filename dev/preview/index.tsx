import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { createDevSlots } from '../shared/createDevSlots';
import { createSimulatedLocation } from '../shared/simulatedLocation';
import { createBrowserAdapters } from './browserAdapters';
import { readPreviewSettings } from './previewSettings';

const MAX_PHONE_WIDTH = 500;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // In a frame, modals and window dimensions have the size of a phone too.
  registerRootComponent(() => (
    <iframe className="phone" title="Vaiven" src={window.location.href} />
  ));
} else {
  const { apiUrl, position, locationAccess, hasDevTools = true } = readPreviewSettings();
  const simulatedLocation = createSimulatedLocation(position, locationAccess);
  const services = createServices(createBrowserAdapters(simulatedLocation, apiUrl));
  const slots = hasDevTools ? createDevSlots({ simulatedLocation }) : {};

  registerRootComponent(() => <App services={services} slots={slots} />);
}
