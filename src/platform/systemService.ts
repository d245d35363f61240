import { nativeApplicationVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import type { SystemService, Unsubscribe } from '@/types/services';

import { createFailureLogger } from './createFailureLogger';

let keepAwakeCount = 0;

function keepDisplayAwake(): Unsubscribe {
  // Each caller has its own tag, so that releasing one leaves the others active.
  keepAwakeCount += 1;
  const tag = `netroster-${keepAwakeCount}`;

  activateKeepAwakeAsync(tag).catch(createFailureLogger('activateKeepAwakeAsync'));
  return () => {
    deactivateKeepAwake(tag).catch(createFailureLogger('deactivateKeepAwake'));
  };
}

export const systemService: SystemService = {
  appVersion: nativeApplicationVersion ?? '',
  copyText: async (text) => {
    await setStringAsync(text);
  },
  openUrl: (url) => Linking.openURL(url),
  keepDisplayAwake,
};
