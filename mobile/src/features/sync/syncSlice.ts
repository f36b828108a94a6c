import { createAction, type Action } from '@reduxjs/toolkit';

import type { Backoff } from './backoff';
import type { QueueCounts } from './queueRepository';
import type { SyncStatus } from './syncStatusRepository';

interface SyncState extends QueueCounts, SyncStatus {
  /** True during Sync now and while a backlog drains, but not during a routine upload. */
  isSyncing: boolean;
  /** The items accepted so far in a drain of several batches, or 0. */
  drainedCount: number;
}

interface StateWithSync {
  sync: SyncState;
}

interface BatchResult {
  counts: QueueCounts;
  acceptedCount: number;
  hasMore: boolean;
  nowMs: number;
}

const initialState: SyncState = {
  pendingCount: 0,
  failedCount: 0,
  lastSyncAtMs: null,
  backoff: null,
  isSyncing: false,
  drainedCount: 0,
};

const NOT_SYNCING = { isSyncing: false, drainedCount: 0 };

export const syncStatusRestored = createAction<QueueCounts & SyncStatus>('sync/syncStatusRestored');
export const recordsQueued = createAction<{ counts: QueueCounts; isUrgent: boolean }>(
  'sync/recordsQueued',
);
export const batchUploaded = createAction<BatchResult>('sync/batchUploaded');
export const uploadFailed = createAction<Backoff>('sync/uploadFailed');

/** The driver tapped Sync now. */
export const syncRequested = createAction('sync/syncRequested');

/** Sync now has started, and the failed items are pending again. */
export const itemsReleased = createAction<QueueCounts>('sync/itemsReleased');

/** No item was ready to upload. */
export const uploadSkipped = createAction('sync/uploadSkipped');

function applyBatchResult(state: SyncState, result: BatchResult): SyncState {
  return {
    ...result.counts,
    lastSyncAtMs: result.nowMs,
    backoff: null,
    isSyncing: result.hasMore,
    drainedCount: result.hasMore ? state.drainedCount + result.acceptedCount : 0,
  };
}

function reducer(state: SyncState = initialState, action: Action): SyncState {
  if (recordsQueued.match(action)) return { ...state, ...action.payload.counts };
  if (syncStatusRestored.match(action)) return { ...state, ...action.payload };
  if (syncRequested.match(action)) return { ...state, isSyncing: true };
  if (itemsReleased.match(action)) return { ...state, ...action.payload, isSyncing: true };
  if (batchUploaded.match(action)) return applyBatchResult(state, action.payload);
  if (uploadSkipped.match(action)) return { ...state, ...NOT_SYNCING, backoff: null };
  if (uploadFailed.match(action)) return { ...state, ...NOT_SYNCING, backoff: action.payload };
  return state;
}

/** A plain reducer: it runs for every write, where `createSlice`'s Immer drafts are too slow. */
export const syncSlice = { reducerPath: 'sync', reducer } as const;

export function selectSync(state: StateWithSync): SyncState {
  return state.sync;
}

export function selectPendingCount(state: StateWithSync): number {
  return state.sync.pendingCount;
}

export function selectIsSyncing(state: StateWithSync): boolean {
  return state.sync.isSyncing;
}

export function selectUnsyncedCount({ sync }: StateWithSync): number {
  return sync.pendingCount + sync.failedCount;
}
