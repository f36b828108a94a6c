import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type WriteFailure = 'newerSchema' | 'unwritable';

interface StorageState {
  /** Why writes are failing, or null if they are not. */
  writeFailure: WriteFailure | null;
  lastFailureAtMs: number;
}

const initialState: StorageState = { writeFailure: null, lastFailureAtMs: 0 };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeFailed(state, action: PayloadAction<{ failure: WriteFailure; nowMs: number }>) {
      state.writeFailure = action.payload.failure;
      state.lastFailureAtMs = action.payload.nowMs;
    },
    writeRecovered(state) {
      state.writeFailure = null;
    },
  },
  selectors: {
    selectStorage: (state) => state,
    selectWriteFailure: (state) => state.writeFailure,
    selectHasWriteFailed: (state) => state.writeFailure !== null,
  },
});

export const { writeFailed, writeRecovered } = storageSlice.actions;

export const { selectStorage, selectWriteFailure, selectHasWriteFailed } = storageSlice.selectors;
