import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createApiClient } from '@/api/createApiClient';
import { App } from '@/App';
import { createDatabase } from '@/db/createDatabase';
import { openExpoConnection } from '@/platform/openExpoConnection';
import { systemService } from '@/platform/systemService';

import { BrowserClock } from './browser/BrowserClock';
import { BrowserFiles } from './browser/BrowserFiles';
import { BrowserNotifier } from './browser/BrowserNotifier';
import { NotificationBanner } from './browser/NotificationBanner';
import { createDevPlan } from './createDevPlan';
import { createPreviewTools } from './createPreviewTools';
import { createFakeServices } from './fakes/createFakeServices';
import { getDevApiUrl } from './getDevApiUrl';
import { createMonitoringSection } from './panel/createMonitoringSection';
import { createNetworkSection } from './panel/createNetworkSection';
import { createPhoneSection } from './panel/createPhoneSection';
import { DevLayout } from './panel/DevLayout';
import { SAMPLE_HOSTS, SAMPLE_WIFI } from './sample/sampleHome';

const SCAN_DURATION_MS = 3000;

const fakes = { ...createFakeServices(new BrowserClock()), notifier: new BrowserNotifier() };
fakes.wifi.setWifiInfo(SAMPLE_WIFI);
fakes.scanProbe.hosts = SAMPLE_HOSTS;
fakes.scanProbe.durationMs = SCAN_DURATION_MS;
fakes.system.copyText = systemService.copyText;
// The sample router's address belongs to no real host, so the preview must not request it.
fakes.system.openUrl = async (url) => window.alert(`A phone opens ${url}`);

const apiClient = createApiClient(getDevApiUrl(window.location.hostname));
const plan = createDevPlan(apiClient, fakes.clock);
const tools = createPreviewTools(apiClient, fakes);

const services = {
  ...fakes,
  ...plan.services,
  ...tools.services,
  createId: randomUUID,
  database: createDatabase(openExpoConnection),
  settingsStorage: AsyncStorage,
  files: new BrowserFiles(),
};

const sections = [
  createNetworkSection(services, fakes),
  createPhoneSection(fakes),
  createMonitoringSection(services, fakes),
  tools.section,
  plan.section,
];

function BrowserRoot() {
  return (
    <DevLayout sections={sections} onActionFinished={() => fakes.lifecycle.setState('foreground')}>
      <NotificationBanner notifier={fakes.notifier} />
      <App services={services} />
    </DevLayout>
  );
}

registerRootComponent(BrowserRoot);
