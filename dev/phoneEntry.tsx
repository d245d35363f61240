import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApiClient } from '@/api/createApiClient';
import { App } from '@/App';
import { appLifecycle } from '@/platform/appLifecycle';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { runBackgroundTask } from '@/services/monitoring/runBackgroundTask';

import { createDevPlan } from './createDevPlan';
import { FakeClock } from './fakes/FakeClock';
import { FakeLifecycle } from './fakes/FakeLifecycle';
import { getDevApiUrl } from './getDevApiUrl';
import { createMonitoringSection } from './panel/createMonitoringSection';
import { DevLayout } from './panel/DevLayout';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = getDevApiUrl(metroHostname);
const clock = new FakeClock();
const plan = createDevPlan(createApiClient(apiUrl), clock);
const lifecycle = new FakeLifecycle();
const services = { ...createPhoneServices(apiUrl), ...plan.services, clock, lifecycle };
const sections = [createMonitoringSection(services), plan.section];

// The app reloads its data on `foreground`, which the panel emits in addition to the real events.
appLifecycle.addStateListener((state) => lifecycle.setState(state));

defineBackgroundTask((signal) => runBackgroundTask(services, signal));

function PhoneRoot() {
  return (
    <DevLayout sections={sections} onActionFinished={() => lifecycle.setState('foreground')}>
      <App services={services} />
    </DevLayout>
  );
}

registerRootComponent(PhoneRoot);
