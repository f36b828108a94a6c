import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import type { PushMessage } from '@/services/push/PushGateway';

import { compareBySeverity, type FaultEvent } from './faultEvent';

/** `faultId` is null if the notification's fault is not in this driver's database. */
interface NotificationTap {
  faultId: string | null;
}

interface FaultsState {
  activeFaults: FaultEvent[];
  /** The faults whose on-screen alert has not been dismissed. */
  alertFaultIds: string[];
  /** A tap that navigation has not handled yet. */
  pendingTap: NotificationTap | null;
}

const initialState: FaultsState = { activeFaults: [], alertFaultIds: [], pendingTap: null };

export const pushMessageReceived = createAction<PushMessage>('faults/pushMessageReceived');
export const notificationTapped = createAction<{ notificationId: string }>(
  'faults/notificationTapped',
);

const selectSortedFaults = createSelector(
  (state: FaultsState) => state.activeFaults,
  (faults) => [...faults].sort(compareBySeverity),
);

export const faultsSlice = createSlice({
  name: 'faults',
  initialState,
  reducers: {
    activeFaultsChanged(state, action: PayloadAction<FaultEvent[]>) {
      state.activeFaults = action.payload;
    },
    faultsCleared(state, action: PayloadAction<FaultEvent[]>) {
      const clearedIds = new Set(action.payload.map((fault) => fault.id));
      state.alertFaultIds = state.alertFaultIds.filter((id) => !clearedIds.has(id));
    },
    alertsRaised(state, action: PayloadAction<{ faultIds: string[] }>) {
      state.alertFaultIds = [...new Set([...state.alertFaultIds, ...action.payload.faultIds])];
    },
    /** Also dismisses every non-critical alert. Each other critical fault keeps its own. */
    alertDismissed(state, action: PayloadAction<{ faultId: string }>) {
      const otherCriticalIds = state.activeFaults
        .filter((fault) => fault.severity === 'critical' && fault.id !== action.payload.faultId)
        .map((fault) => fault.id);
      state.alertFaultIds = state.alertFaultIds.filter((id) => otherCriticalIds.includes(id));
    },
    tapResolved(state, action: PayloadAction<NotificationTap>) {
      state.pendingTap = action.payload;
    },
    tapHandled(state) {
      state.pendingTap = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(truckReleased, () => initialState);
  },
  selectors: {
    /** The assigned truck's active faults, most severe first. */
    selectActiveFaults: selectSortedFaults,
    selectActiveFaultCount: (state) => state.activeFaults.length,
    selectAlertFaultIds: (state) => state.alertFaultIds,
    selectPendingTap: (state) => state.pendingTap,
  },
});

export const {
  activeFaultsChanged,
  faultsCleared,
  alertsRaised,
  alertDismissed,
  tapResolved,
  tapHandled,
} = faultsSlice.actions;

export const { selectActiveFaults, selectActiveFaultCount, selectAlertFaultIds, selectPendingTap } =
  faultsSlice.selectors;
