import {
  addEventListener,
  startSearch,
  stopSearch,
  type Service,
} from '@inthepocket/react-native-service-discovery';
import { chunk, trimEnd } from 'es-toolkit';
import { IPv4 } from 'ipaddr.js';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/types/services';
import type { BonjourBrowser, BonjourService } from '@/types/sockets';

import { createFailureLogger } from './createFailureLogger';

// Many Android versions allow an app 10 discovery requests at a time, and a resolve counts as one.
const ANDROID_BATCH_SIZE = 7;
const ANDROID_BATCH_DURATION_MS = 1000;

/** The library takes `googlecast` for `_googlecast._tcp`. */
function getServiceName(serviceType: string): string {
  return serviceType.replace(/^_|\._tcp$/g, '');
}

function convertService(service: Service): BonjourService {
  return {
    instanceName: service.name,
    serviceType: trimEnd(service.type, '.'),
    hostname: service.hostName ? trimEnd(service.hostName, '.') : null,
    addresses: service.addresses.filter((address) => IPv4.isValidFourPartDecimal(address)),
    port: service.port,
    txt: service.txt,
  };
}

function searchConcurrently(serviceNames: string[]): Unsubscribe {
  for (const name of serviceNames) startSearch(name).catch(createFailureLogger('startSearch'));
  return () => {
    for (const name of serviceNames) stopSearch(name).catch(createFailureLogger('stopSearch'));
  };
}

function searchInBatches(serviceNames: string[]): Unsubscribe {
  const batches = chunk(serviceNames, ANDROID_BATCH_SIZE);
  let batchIndex = 0;
  const startBatch = () => searchConcurrently(batches[batchIndex] ?? []);

  let stopBatch = startBatch();
  const timer = setInterval(() => {
    stopBatch();
    batchIndex = (batchIndex + 1) % batches.length;
    stopBatch = startBatch();
  }, ANDROID_BATCH_DURATION_MS);

  return () => {
    clearInterval(timer);
    stopBatch();
  };
}

export const bonjourBrowser: BonjourBrowser = {
  browseServices(serviceTypes, onService) {
    const subscription = addEventListener('serviceFound', (service) =>
      onService(convertService(service)),
    );
    const searchServices = Platform.OS === 'android' ? searchInBatches : searchConcurrently;
    const stopSearches = searchServices(serviceTypes.map(getServiceName));

    return () => {
      subscription.remove();
      stopSearches();
    };
  },
};
