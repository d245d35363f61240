import { getMonitoringStatus } from '@/services/monitoring/getMonitoringStatus';
import { updateSchedule } from '@/services/monitoring/schedule';
import { setNetworkMonitored } from '@/services/monitoring/setNetworkMonitored';
import { startMonitoring } from '@/services/monitoring/startMonitoring';
import { stopMonitoring } from '@/services/monitoring/stopMonitoring';
import type { IntervalHours, MonitoringStatus, StartBlocker } from '@/types/monitoring';

import { baseApi, createQueryFn } from './baseApi';

const statusApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMonitoringStatus: build.query({
      queryFn: createQueryFn(getMonitoringStatus),
      providesTags: ['Settings', 'Inventory', 'Wifi', 'Entitlement'],
    }),
  }),
});

/** A control must move at once, but the reload waits for every pending endpoint. */
function patchStatus(getChanges: (status: MonitoringStatus) => Partial<MonitoringStatus>) {
  return statusApi.util.updateQueryData('getMonitoringStatus', undefined, (status) => ({
    ...status,
    ...getChanges(status),
  }));
}

const monitoringApi = statusApi.injectEndpoints({
  endpoints: (build) => ({
    startMonitoring: build.mutation<StartBlocker | null, void>({
      queryFn: createQueryFn(startMonitoring),
      invalidatesTags: ['Settings', 'Inventory'],
      onQueryStarted(_argument, { dispatch }) {
        dispatch(patchStatus(({ startBlocker }) => ({ isEnabled: startBlocker === null })));
      },
    }),
    stopMonitoring: build.mutation<unknown, void>({
      queryFn: createQueryFn(stopMonitoring),
      invalidatesTags: ['Settings'],
      onQueryStarted(_argument, { dispatch }) {
        dispatch(patchStatus(() => ({ isEnabled: false })));
      },
    }),
    setMonitoringInterval: build.mutation<unknown, IntervalHours>({
      queryFn: createQueryFn((services, intervalHours: IntervalHours) =>
        updateSchedule(services, { intervalHours }),
      ),
      invalidatesTags: ['Settings'],
      onQueryStarted(intervalHours, { dispatch }) {
        dispatch(patchStatus(() => ({ intervalHours })));
      },
    }),
    setNetworkMonitored: build.mutation<unknown, { networkId: string; isMonitored: boolean }>({
      queryFn: createQueryFn(setNetworkMonitored),
      invalidatesTags: ['Inventory'],
      onQueryStarted({ networkId, isMonitored }, { dispatch }) {
        dispatch(
          patchStatus(({ networks }) => ({
            networks: networks.map((network) =>
              network.id === networkId ? { ...network, isMonitored } : network,
            ),
          })),
        );
      },
    }),
  }),
});

export const {
  useGetMonitoringStatusQuery,
  useStartMonitoringMutation,
  useStopMonitoringMutation,
  useSetMonitoringIntervalMutation,
  useSetNetworkMonitoredMutation,
} = monitoringApi;
