import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type WriteFailure = 'newerSchema' | 'unwritable';

interface StorageState {
  /** Why the latest write failed, or null if it committed. */
  writeFailure: WriteFailure | null;
}

const initialState: StorageState = { writeFailure: null };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeFailed(state, action: PayloadAction<WriteFailure>) {
      state.writeFailure = action.payload;
    },
    writeRecovered(state) {
      state.writeFailure = null;
    },
  },
  selectors: {
    selectWriteFailure: (state) => state.writeFailure,
    selectHasWriteFailed: (state) => state.writeFailure !== null,
  },
});

export const { writeFailed, writeRecovered } = storageSlice.actions;

export const { selectWriteFailure, selectHasWriteFailed } = storageSlice.selectors;
