import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createApiClient } from '@/api/createApiClient';
import { createSpeedApi } from '@/api/createSpeedApi';
import { createDatabase } from '@/db/createDatabase';
import { createScanProbe } from '@/scanner/createScanProbe';
import type { Services } from '@/types/services';

import { appLifecycle } from './appLifecycle';
import { backgroundScheduler } from './backgroundTask';
import { bonjourBrowser } from './bonjourBrowser';
import { createNotifier } from './createNotifier';
import { createPlanServices } from './createPlanServices';
import { fileService } from './fileService';
import { icmpClient } from './icmpClient';
import { openExpoConnection } from './openExpoConnection';
import { permissionService } from './permissionService';
import { systemService } from './systemService';
import { tcpClient } from './tcpClient';
import { udpClient } from './udpClient';
import { wifiService } from './wifiService';

export function createPhoneServices(apiUrl: string): Services {
  const apiClient = createApiClient(apiUrl);
  return {
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    database: createDatabase(openExpoConnection),
    settingsStorage: AsyncStorage,
    files: fileService,
    scanProbe: createScanProbe({
      tcp: tcpClient,
      udp: udpClient,
      icmp: icmpClient,
      bonjour: bonjourBrowser,
    }),
    icmp: icmpClient,
    wifi: wifiService,
    permissions: permissionService,
    notifier: createNotifier(),
    backgroundScheduler,
    lifecycle: appLifecycle,
    system: systemService,
    speedApi: createSpeedApi(apiClient),
    ...createPlanServices(apiClient),
  };
}
