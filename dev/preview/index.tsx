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
// Not read from the app config: on the web, Metro caches that with the value of an earlier run.
const DEV_SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // In a frame, modals and window dimensions have the size of a phone too.
  registerRootComponent(() => (
    <iframe className="phone" title="Vaiven" src={window.location.href} />
  ));
} else {
  const { apiUrl, position, locationAccess, hasDevTools = true } = readPreviewSettings();
  const simulatedLocation = createSimulatedLocation(position, locationAccess);
  const services = createServices(
    createBrowserAdapters(simulatedLocation, apiUrl ?? DEV_SERVER_URL),
  );
  const slots = hasDevTools ? createDevSlots({ simulatedLocation }) : {};

  registerRootComponent(() => <App services={services} slots={slots} />);
}
