import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApiClient } from '@/api/createApiClient';
import { App } from '@/App';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { runBackgroundTask } from '@/services/monitoring/runBackgroundTask';

import { createDevPlan } from './createDevPlan';
import { FakeClock } from './fakes/FakeClock';
import { getDevApiUrl } from './getDevApiUrl';
import { createMonitoringSection } from './panel/createMonitoringSection';
import { DevLayout } from './panel/DevLayout';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = getDevApiUrl(metroHostname);
const clock = new FakeClock();
const plan = createDevPlan(createApiClient(apiUrl), clock);
const services = { ...createPhoneServices(apiUrl), ...plan.services, clock };
const sections = [createMonitoringSection(services), plan.section];

defineBackgroundTask((signal) => runBackgroundTask(services, signal));

function PhoneRoot() {
  return (
    <DevLayout sections={sections}>
      <App services={services} />
    </DevLayout>
  );
}

registerRootComponent(PhoneRoot);
