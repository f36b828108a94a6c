import { combineSlices, type Action } from '@reduxjs/toolkit';

import { assignmentSlice } from '@/features/assignment/assignmentSlice';
import { authSlice, sessionEnded } from '@/features/auth/authSlice';
import { deviceSlice } from '@/features/device/deviceSlice';
import { faultsSlice } from '@/features/faults/faultsSlice';
import { faultHistorySlice } from '@/features/faults/history/faultHistorySlice';
import { linkSlice } from '@/features/link/linkSlice';
import { locationSlice } from '@/features/location/locationSlice';
import { permissionsSlice } from '@/features/permissions/permissionsSlice';
import { storageSlice } from '@/features/storage/storageSlice';
import { syncSlice } from '@/features/sync/syncSlice';
import { metricHistorySlice } from '@/features/telemetry/metricHistorySlice';
import { telemetrySlice } from '@/features/telemetry/telemetrySlice';
import { tripHistorySlice } from '@/features/trips/history/tripHistorySlice';
import { tripsSlice } from '@/features/trips/tripsSlice';

const combinedReducer = combineSlices(
  assignmentSlice,
  authSlice,
  deviceSlice,
  faultHistorySlice,
  faultsSlice,
  linkSlice,
  locationSlice,
  metricHistorySlice,
  permissionsSlice,
  storageSlice,
  syncSlice,
  telemetrySlice,
  tripHistorySlice,
  tripsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Keeps only the phone's own state when a session ends, so the next driver sees none of it. */
export function rootReducer(state: RootState | undefined, action: Action): RootState {
  if (state && sessionEnded.match(action)) {
    return combinedReducer({ device: state.device, permissions: state.permissions }, action);
  }
  return combinedReducer(state, action);
}
