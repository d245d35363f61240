import { createAction, createSlice } from '@reduxjs/toolkit';

import { cancelActiveTest } from '@/services/tools/runInternetTest';
import { runSpeedTest } from '@/services/tools/runSpeedTest';
import { runStabilityTest } from '@/services/tools/runStabilityTest';
import { baseApi } from '@/store/api/baseApi';
import { createAppThunk } from '@/store/createAppThunk';
import type { StabilityPayload } from '@/types/toolResult';
import type { SpeedProgress, TestKind, TestOutcome } from '@/types/toolViews';

interface TestState<Progress> {
  isRunning: boolean;
  progress: Progress | null;
  /** How the latest test ended, until its screen closes. */
  outcome: Exclude<TestOutcome, { kind: 'cancelled' }> | null;
}

const IDLE_STATE = { isRunning: false, progress: null, outcome: null };

const initialState: { speed: TestState<SpeedProgress>; stability: TestState<StabilityPayload> } = {
  speed: IDLE_STATE,
  stability: IDLE_STATE,
};

const updateSpeed = createAction<SpeedProgress>('internetTest/updateSpeed');
const updateStability = createAction<StabilityPayload>('internetTest/updateStability');

export const startTest = createAppThunk(
  'internetTest/start',
  async (
    { kind, isMobileDataAllowed }: { kind: TestKind; isMobileDataAllowed: boolean },
    { dispatch, extra },
  ) => {
    try {
      return kind === 'speed'
        ? await runSpeedTest(extra, {
            isMobileDataAllowed,
            onProgress: (progress) => dispatch(updateSpeed(progress)),
          })
        : await runStabilityTest(extra, {
            onProgress: (progress) => dispatch(updateStability(progress)),
          });
    } finally {
      // A test that did not start can be the first sign of a changed connection or an ended trial.
      dispatch(baseApi.util.invalidateTags(['Inventory', 'Wifi', 'Entitlement']));
    }
  },
);

export const cancelTest = createAppThunk('internetTest/cancel', (_: void, { extra }) =>
  cancelActiveTest(extra),
);

export const clearOutcome = createAction<TestKind>('internetTest/clearOutcome');

export const internetTestSlice = createSlice({
  name: 'internetTest',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(startTest.pending, (state, { meta }) => {
        state[meta.arg.kind] = { ...IDLE_STATE, isRunning: true };
      })
      .addCase(updateSpeed, (state, { payload }) => {
        state.speed.progress = payload;
      })
      .addCase(updateStability, (state, { payload }) => {
        state.stability.progress = payload;
      })
      .addCase(startTest.fulfilled, (state, { meta, payload }) => {
        state[meta.arg.kind] = {
          ...IDLE_STATE,
          outcome: payload.kind === 'cancelled' ? null : payload,
        };
      })
      .addCase(startTest.rejected, (state, { meta }) => {
        state[meta.arg.kind] = { ...IDLE_STATE, outcome: { kind: 'failed', reason: 'unexpected' } };
      })
      .addCase(clearOutcome, (state, { payload }) => {
        state[payload].outcome = null;
      });
  },
});
