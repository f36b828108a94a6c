import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '@/app/rootReducer';

import type { FaultEvent } from './faultEvent';
import { selectActiveFaults, selectAlertFaultIds } from './faultsSlice';
import { selectClearedFault } from './history/faultHistorySlice';

/** The most severe fault of a group, and the group's size. */
export interface FaultSummary extends Pick<FaultEvent, 'id' | 'spn' | 'fmi' | 'severity'> {
  faultCount: number;
}

/** `lastSeen` changes every second. A summary keeps its identity, so that causes no render. */
const SUMMARY_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

function summarizeFaults(sortedFaults: FaultEvent[]): FaultSummary | null {
  if (!sortedFaults[0]) return null;
  const { id, spn, fmi, severity } = sortedFaults[0];
  return { id, spn, fmi, severity, faultCount: sortedFaults.length };
}

export const selectActiveSummary = createSelector(
  [selectActiveFaults],
  summarizeFaults,
  SUMMARY_OPTIONS,
);

export const selectAlertSummary = createSelector(
  [selectActiveFaults, selectAlertFaultIds],
  (faults, alertIds) => {
    const alertIdSet = new Set(alertIds);
    return summarizeFaults(faults.filter((fault) => alertIdSet.has(fault.id)));
  },
  SUMMARY_OPTIONS,
);

/** Returns undefined for a fault that has to be read from SQLite. */
export function selectLoadedFault(state: RootState, faultId: string): FaultEvent | undefined {
  const activeFault = selectActiveFaults(state).find((fault) => fault.id === faultId);
  return activeFault ?? selectClearedFault(state, faultId);
}
