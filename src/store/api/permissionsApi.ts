import { baseApi, createQueryFn } from './baseApi';

const permissionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLocationAccess: build.query({
      queryFn: createQueryFn(async ({ permissions }) => ({
        status: await permissions.getLocationStatus(),
        isEnabled: await permissions.isLocationEnabled(),
      })),
      providesTags: ['Permissions'],
    }),
    requestLocation: build.mutation({
      queryFn: createQueryFn(({ permissions }) => permissions.requestLocation()),
      invalidatesTags: ['Permissions', 'Wifi'],
    }),
    getNotificationStatus: build.query({
      queryFn: createQueryFn(({ notifier }) => notifier.getPermissionStatus()),
      providesTags: ['Permissions'],
    }),
    requestNotifications: build.mutation({
      queryFn: createQueryFn(({ notifier }) => notifier.requestPermission()),
      invalidatesTags: ['Permissions'],
    }),
    requestLocalNetwork: build.mutation({
      queryFn: createQueryFn(({ permissions }) => permissions.requestLocalNetwork()),
    }),
    openSystemSettings: build.mutation({
      queryFn: createQueryFn(({ permissions }) => permissions.openSystemSettings()),
    }),
  }),
});

export const {
  useGetLocationAccessQuery,
  useRequestLocationMutation,
  useGetNotificationStatusQuery,
  useRequestNotificationsMutation,
  useRequestLocalNetworkMutation,
  useOpenSystemSettingsMutation,
} = permissionsApi;
