import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
    writeRecovered(state) {
      state.hasWriteFailed = false;
    },
  },
  selectors: {
    selectHasWriteFailed: (state) => state.hasWriteFailed,
  },
});

export const { writeFailed, writeRecovered } = storageSlice.actions;

export const { selectHasWriteFailed } = storageSlice.selectors;
