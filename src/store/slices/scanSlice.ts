import { createAction, createSlice } from '@reduxjs/toolkit';

import { cancelActiveScan } from '@/services/scan/cancelActiveScan';
import { runScan } from '@/services/scan/runScan';
import { baseApi } from '@/store/api/baseApi';
import { createAppThunk } from '@/store/createAppThunk';
import type { ProbeProgress } from '@/types/probe';
import type { ScanOutcome } from '@/types/scan';

interface ScanState {
  isRunning: boolean;
  isCancelling: boolean;
  progress: ProbeProgress | null;
  /** How the latest manual scan ended. `error` means that it could not be saved. */
  outcome: ScanOutcome | { kind: 'error' } | null;
}

const initialState: ScanState = {
  isRunning: false,
  isCancelling: false,
  progress: null,
  outcome: null,
};

const updateProgress = createAction<ProbeProgress>('scan/updateProgress');

export const startScan = createAppThunk('scan/start', async (_: void, { dispatch, extra }) => {
  try {
    return await runScan(extra, {
      trigger: 'manual',
      onProgress: (progress) => dispatch(updateProgress(progress)),
    });
  } finally {
    dispatch(baseApi.util.invalidateTags(['Inventory']));
  }
});

export const cancelScan = createAppThunk('scan/cancel', (_: void, { extra }) =>
  cancelActiveScan(extra),
);

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(startScan.pending, () => ({ ...initialState, isRunning: true }))
      .addCase(updateProgress, (state, { payload }) => {
        state.progress = payload;
      })
      .addCase(cancelScan.pending, (state) => {
        state.isCancelling = true;
      })
      .addCase(startScan.fulfilled, (state, { payload }) => {
        state.isRunning = false;
        state.outcome = payload;
      })
      .addCase(startScan.rejected, (state) => {
        state.isRunning = false;
        state.outcome = { kind: 'error' };
      });
  },
});
