import { createAction, createSlice } from '@reduxjs/toolkit';

import type { Frame } from './frame';

export interface ConnectionState {
  status: 'connected' | 'reconnecting' | 'disconnected';
  attempt: number;
  lastDataAt: number | null;
}

const initialState: ConnectionState = { status: 'disconnected', attempt: 0, lastDataAt: null };

export const frameReceived = createAction<Frame>('link/frameReceived');

/** The status became `connected`. The first frame follows. */
export const linkConnected = createAction('link/connected');

/** Skips the rest of the wait before the next connection attempt. */
export const linkRetryRequested = createAction('link/retryRequested');

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {},
  selectors: {
    selectConnectionStatus: (state) => state.status,
  },
});

export const { selectConnectionStatus } = linkSlice.selectors;
