import { useEffect } from 'react';

import { synchronizeSchedule } from '@/services/monitoring/schedule';
import { runDueMaintenance } from '@/services/startup/runDueMaintenance';
import { baseApi, TAG_TYPES } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

import { useServices } from './useServices';

/** Runs maintenance behind the screens: once `isAppPrepared`, and at each return to the foreground. */
export function useMaintenance(isAppPrepared: boolean): void {
  const services = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isAppPrepared) return;

    async function reloadAfterMaintenance() {
      const { hasCleanupRun } = await runDueMaintenance(services);
      dispatch(baseApi.util.invalidateTags(hasCleanupRun ? [...TAG_TYPES] : ['Entitlement']));
    }

    synchronizeSchedule(services).catch((error: unknown) =>
      console.warn('synchronizeSchedule failed', error),
    );
    void reloadAfterMaintenance();
    return services.lifecycle.addStateListener((state) => {
      if (state === 'foreground') void reloadAfterMaintenance();
    });
  }, [isAppPrepared, services, dispatch]);
}
