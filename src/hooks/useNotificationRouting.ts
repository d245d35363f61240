import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createTabAction } from '@/navigation/createTabAction';
import type { RootStackParams } from '@/navigation/types';
import type { NotificationTarget } from '@/types/services';

import { useServices } from './useServices';

function createTargetAction({ scanId, deviceIds }: NotificationTarget) {
  const [deviceId] = deviceIds;
  return deviceId && deviceIds.length === 1
    ? createTabAction('DevicesTab', 'DeviceDetail', { deviceId })
    : createTabAction('HomeTab', 'ScanResult', { scanId });
}

/** Opens the target of each tapped notification. Returns props for `NavigationContainer`. */
export function useNotificationRouting(hasTabs: boolean) {
  const { notifier } = useServices();
  const ref = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The tap that launched the app is reported at subscription, so the routes must exist by then.
    if (!isReady || !hasTabs) return;
    return notifier.addTapListener((target) => ref.dispatch(createTargetAction(target)));
  }, [isReady, hasTabs, notifier, ref]);

  return { ref, onReady: () => setIsReady(true) };
}
