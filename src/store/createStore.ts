import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Services } from '@/types/services';

import { baseApi } from './api/baseApi';
import { internetTestSlice } from './slices/internetTestSlice';
import { messageSlice } from './slices/messageSlice';
import { scanSlice } from './slices/scanSlice';

// Written inside `configureStore`, this call infers a state of type `any`.
const rootReducer = combineSlices(baseApi, internetTestSlice, messageSlice, scanSlice);

export function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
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
