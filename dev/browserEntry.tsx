import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '@/App';
import { createDatabase } from '@/db/createDatabase';
import { openExpoConnection } from '@/platform/openExpoConnection';
import { systemService } from '@/platform/systemService';

import { createFakeServices } from './fakes/createFakeServices';
import { createNetworkSection } from './panel/createNetworkSection';
import { createPhoneSection } from './panel/createPhoneSection';
import { DevLayout } from './panel/DevLayout';
import { SAMPLE_HOSTS, SAMPLE_WIFI } from './sample/sampleHome';

const SCAN_DURATION_MS = 3000;

const fakes = createFakeServices();
fakes.wifi.setWifiInfo(SAMPLE_WIFI);
fakes.scanProbe.hosts = SAMPLE_HOSTS;
fakes.scanProbe.durationMs = SCAN_DURATION_MS;
fakes.system.copyText = systemService.copyText;
// The sample router's address belongs to no real host, so the preview must not request it.
fakes.system.openUrl = async (url) => window.alert(`A phone opens ${url}`);

const services = {
  ...fakes,
  createId: randomUUID,
  database: createDatabase(openExpoConnection),
  settingsStorage: AsyncStorage,
};

const sections = [createNetworkSection(services, fakes), createPhoneSection(fakes)];

function BrowserRoot() {
  return (
    <DevLayout sections={sections} onActionFinished={() => fakes.lifecycle.setState('foreground')}>
      <App services={services} />
    </DevLayout>
  );
}

registerRootComponent(BrowserRoot);
