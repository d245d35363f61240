import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { runBackgroundTask } from '@/services/monitoring/runBackgroundTask';

// metro.config.js stops the build unless this variable holds an HTTPS address.
const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL as string);

defineBackgroundTask((signal) => runBackgroundTask(services, signal));

function Root() {
  return createElement(App, { services });
}

registerRootComponent(Root);
