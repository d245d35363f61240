import { getMonitoringStatus } from '@/services/monitoring/getMonitoringStatus';
import { updateSchedule } from '@/services/monitoring/schedule';
import { setNetworkMonitored } from '@/services/monitoring/setNetworkMonitored';
import { startMonitoring } from '@/services/monitoring/startMonitoring';
import { stopMonitoring } from '@/services/monitoring/stopMonitoring';
import type { IntervalHours } from '@/types/monitoring';

import { baseApi, createQueryFn } from './baseApi';

const monitoringApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMonitoringStatus: build.query({
      queryFn: createQueryFn(getMonitoringStatus),
      providesTags: ['Settings', 'Inventory', 'Wifi', 'Entitlement'],
    }),
    startMonitoring: build.mutation({
      queryFn: createQueryFn(startMonitoring),
      invalidatesTags: ['Settings', 'Inventory'],
    }),
    stopMonitoring: build.mutation({
      queryFn: createQueryFn(stopMonitoring),
      invalidatesTags: ['Settings'],
    }),
    setMonitoringInterval: build.mutation({
      queryFn: createQueryFn((services, intervalHours: IntervalHours) =>
        updateSchedule(services, { intervalHours }),
      ),
      invalidatesTags: ['Settings'],
    }),
    setNetworkMonitored: build.mutation({
      queryFn: createQueryFn(setNetworkMonitored),
      invalidatesTags: ['Inventory'],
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
