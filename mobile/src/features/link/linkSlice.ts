import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import type { BluetoothState } from '@/services/gateway/TruckGateway';

import type { Frame } from './frames/frame';
import { getConnectionState, INITIAL_LINK_STATE, type ConnectionState } from './rules/linkState';

interface LinkSliceState {
  connection: ConnectionState;
  bluetoothState: BluetoothState;
  isBackgroundServiceRunning: boolean;
}

const initialState: LinkSliceState = {
  connection: getConnectionState(INITIAL_LINK_STATE),
  bluetoothState: 'unknown',
  isBackgroundServiceRunning: false,
};

export const frameReceived = createAction<Frame>('link/frameReceived');

/** The status became `connected`. The first frame follows. */
export const linkConnected = createAction('link/connected');

/** Skips the rest of the wait before the next attempt, or replaces a silent connection. */
export const linkRetryRequested = createAction('link/retryRequested');

export const bluetoothSettingsRequested = createAction('link/bluetoothSettingsRequested');

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<ConnectionState>) {
      state.connection = action.payload;
    },
    bluetoothStateChanged(state, action: PayloadAction<BluetoothState>) {
      state.bluetoothState = action.payload;
    },
    backgroundServiceStarted(state) {
      state.isBackgroundServiceRunning = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(truckReleased, (state) => {
      state.connection = initialState.connection;
      state.bluetoothState = initialState.bluetoothState;
    });
  },
  selectors: {
    selectConnection: (state) => state.connection,
    selectConnectionStatus: (state) => state.connection.status,
    selectBluetoothState: (state) => state.bluetoothState,
    selectIsBackgroundServiceRunning: (state) => state.isBackgroundServiceRunning,
  },
});

export const { connectionChanged, bluetoothStateChanged, backgroundServiceStarted } =
  linkSlice.actions;

export const {
  selectConnection,
  selectConnectionStatus,
  selectBluetoothState,
  selectIsBackgroundServiceRunning,
} = linkSlice.selectors;
