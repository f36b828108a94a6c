import { createAction, createSelector, type Action } from '@reduxjs/toolkit';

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

interface StateWithFaults {
  faults: FaultsState;
}

const initialState: FaultsState = { activeFaults: [], alertFaultIds: [], pendingTap: null };

export const pushMessageReceived = createAction<PushMessage>('faults/pushMessageReceived');
export const notificationTapped = createAction<{ notificationId: string }>(
  'faults/notificationTapped',
);
export const activeFaultsChanged = createAction<FaultEvent[]>('faults/activeFaultsChanged');
export const faultsCleared = createAction<FaultEvent[]>('faults/faultsCleared');
export const alertsRaised = createAction<{ faultIds: string[] }>('faults/alertsRaised');
export const alertDismissed = createAction<{ faultId: string }>('faults/alertDismissed');
export const tapResolved = createAction<NotificationTap>('faults/tapResolved');
export const tapHandled = createAction('faults/tapHandled');

function addAlerts(state: FaultsState, faultIds: string[]): FaultsState {
  return { ...state, alertFaultIds: [...new Set([...state.alertFaultIds, ...faultIds])] };
}

function removeAlerts(state: FaultsState, clearedFaults: FaultEvent[]): FaultsState {
  const clearedIds = new Set(clearedFaults.map((fault) => fault.id));
  return { ...state, alertFaultIds: state.alertFaultIds.filter((id) => !clearedIds.has(id)) };
}

/** Also dismisses every non-critical alert. Each other critical fault keeps its own. */
function dismissAlert(state: FaultsState, faultId: string): FaultsState {
  const otherCriticalIds = state.activeFaults
    .filter((fault) => fault.severity === 'critical' && fault.id !== faultId)
    .map((fault) => fault.id);
  return {
    ...state,
    alertFaultIds: state.alertFaultIds.filter((id) => otherCriticalIds.includes(id)),
  };
}

function reducer(state: FaultsState = initialState, action: Action): FaultsState {
  if (activeFaultsChanged.match(action)) return { ...state, activeFaults: action.payload };
  if (faultsCleared.match(action)) return removeAlerts(state, action.payload);
  if (alertsRaised.match(action)) return addAlerts(state, action.payload.faultIds);
  if (alertDismissed.match(action)) return dismissAlert(state, action.payload.faultId);
  if (tapResolved.match(action)) return { ...state, pendingTap: action.payload };
  if (tapHandled.match(action)) return { ...state, pendingTap: null };
  return truckReleased.match(action) ? initialState : state;
}

/** A plain reducer: `lastSeen` changes every second, where Immer's drafts are too slow. */
export const faultsSlice = { reducerPath: 'faults', reducer } as const;

/** The assigned truck's active faults, most severe first. */
export const selectActiveFaults = createSelector(
  (state: StateWithFaults) => state.faults.activeFaults,
  (faults) => [...faults].sort(compareBySeverity),
);

export function selectActiveFaultCount(state: StateWithFaults): number {
  return state.faults.activeFaults.length;
}

export function selectAlertFaultIds(state: StateWithFaults): string[] {
  return state.faults.alertFaultIds;
}

export function selectPendingTap(state: StateWithFaults): NotificationTap | null {
  return state.faults.pendingTap;
}
