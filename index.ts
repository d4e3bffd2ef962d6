import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createServices } from './src/createServices';
import { createNativeAdapters } from './src/services/native/createNativeAdapters';

const services = createServices(createNativeAdapters());

registerRootComponent(() => createElement(App, { services }));
