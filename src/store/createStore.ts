import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/types/services';

import { baseApi } from './api/baseApi';
import { messageSlice } from './slices/messageSlice';
import { scanSlice } from './slices/scanSlice';

export function createStore(services: Services) {
  return configureStore({
    reducer: combineSlices(baseApi, messageSlice, scanSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache on each progress update.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
