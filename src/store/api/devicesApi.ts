import { confirmDeviceIdentity } from '@/services/devices/confirmDeviceIdentity';
import { deleteDevice } from '@/services/devices/deleteDevice';
import { getDeviceDetail } from '@/services/devices/getDeviceDetail';
import { getObservation } from '@/services/devices/getObservation';
import { listDevices } from '@/services/devices/listDevices';
import { listObservations } from '@/services/devices/listObservations';
import { mergeDevices } from '@/services/devices/mergeDevices';
import { splitDeviceIdentity } from '@/services/devices/splitDeviceIdentity';
import { trustDevices } from '@/services/devices/trustDevices';
import { unmergeDevice } from '@/services/devices/unmergeDevice';
import { updateDevice } from '@/services/devices/updateDevice';
import type { ObservationEntry } from '@/types/deviceViews';
import type { Page } from '@/types/page';

import { baseApi, createQueryFn, definePagedQuery } from './baseApi';

const providesTags = ['Inventory'] as const;
const invalidatesTags = providesTags;

const devicesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDevices: build.query({ queryFn: createQueryFn(listDevices), providesTags }),
    getDeviceDetail: build.query({ queryFn: createQueryFn(getDeviceDetail), providesTags }),
    getObservation: build.query({ queryFn: createQueryFn(getObservation), providesTags }),
    listObservations: build.infiniteQuery<Page<ObservationEntry>, { deviceId: string }, number>({
      ...definePagedQuery(listObservations),
      providesTags,
    }),
    updateDevice: build.mutation({ queryFn: createQueryFn(updateDevice), invalidatesTags }),
    trustDevices: build.mutation({ queryFn: createQueryFn(trustDevices), invalidatesTags }),
    confirmIdentity: build.mutation({
      queryFn: createQueryFn(confirmDeviceIdentity),
      invalidatesTags,
    }),
    splitIdentity: build.mutation({ queryFn: createQueryFn(splitDeviceIdentity), invalidatesTags }),
    mergeDevices: build.mutation({ queryFn: createQueryFn(mergeDevices), invalidatesTags }),
    unmergeDevice: build.mutation({ queryFn: createQueryFn(unmergeDevice), invalidatesTags }),
    deleteDevice: build.mutation({ queryFn: createQueryFn(deleteDevice), invalidatesTags }),
  }),
});

export const {
  useListDevicesQuery,
  useGetDeviceDetailQuery,
  useGetObservationQuery,
  useListObservationsInfiniteQuery,
  useUpdateDeviceMutation,
  useTrustDevicesMutation,
  useConfirmIdentityMutation,
  useSplitIdentityMutation,
  useMergeDevicesMutation,
  useUnmergeDeviceMutation,
  useDeleteDeviceMutation,
} = devicesApi;
