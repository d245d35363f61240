import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createDatabase } from '@/db/createDatabase';
import { createScanProbe } from '@/scanner/createScanProbe';
import type { Services } from '@/types/services';

import { appLifecycle } from './appLifecycle';
import { bonjourBrowser } from './bonjourBrowser';
import { createNotifier } from './createNotifier';
import { icmpClient } from './icmpClient';
import { openExpoConnection } from './openExpoConnection';
import { permissionService } from './permissionService';
import { systemService } from './systemService';
import { tcpClient } from './tcpClient';
import { udpClient } from './udpClient';
import { wifiService } from './wifiService';

export function createPhoneServices(): Services {
  return {
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    database: createDatabase(openExpoConnection),
    settingsStorage: AsyncStorage,
    scanProbe: createScanProbe({
      tcp: tcpClient,
      udp: udpClient,
      icmp: icmpClient,
      bonjour: bonjourBrowser,
    }),
    wifi: wifiService,
    permissions: permissionService,
    notifier: createNotifier(),
    lifecycle: appLifecycle,
    system: systemService,
  };
}
