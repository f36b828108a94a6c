import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Backoff } from './backoff';
import type { QueueCounts } from './queueRepository';
import type { SyncStatus } from './syncStatusRepository';

interface SyncState extends QueueCounts, SyncStatus {
  /** True during Sync now and while a backlog drains, but not during a routine upload. */
  isSyncing: boolean;
  /** The items accepted so far in a drain of several batches, or 0. */
  drainedCount: number;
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

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusRestored(state, action: PayloadAction<QueueCounts & SyncStatus>) {
      Object.assign(state, action.payload);
    },
    recordsQueued(state, action: PayloadAction<{ counts: QueueCounts; isUrgent: boolean }>) {
      Object.assign(state, action.payload.counts);
    },
    /** The driver tapped Sync now. */
    syncRequested(state) {
      state.isSyncing = true;
    },
    /** Sync now has started, and the failed items are pending again. */
    itemsReleased(state, action: PayloadAction<QueueCounts>) {
      Object.assign(state, action.payload, { isSyncing: true });
    },
    batchUploaded(state, { payload }: PayloadAction<BatchResult>) {
      Object.assign(state, payload.counts);
      state.lastSyncAtMs = payload.nowMs;
      state.backoff = null;
      state.isSyncing = payload.hasMore;
      state.drainedCount = payload.hasMore ? state.drainedCount + payload.acceptedCount : 0;
    },
    /** No item was ready to upload. */
    uploadSkipped(state) {
      Object.assign(state, NOT_SYNCING, { backoff: null });
    },
    uploadFailed(state, action: PayloadAction<Backoff>) {
      Object.assign(state, NOT_SYNCING, { backoff: action.payload });
    },
  },
  selectors: {
    selectSync: (state) => state,
    selectPendingCount: (state) => state.pendingCount,
    selectIsSyncing: (state) => state.isSyncing,
    selectUnsyncedCount: (state) => state.pendingCount + state.failedCount,
  },
});

export const {
  syncStatusRestored,
  recordsQueued,
  syncRequested,
  itemsReleased,
  batchUploaded,
  uploadSkipped,
  uploadFailed,
} = syncSlice.actions;

export const { selectSync, selectPendingCount, selectIsSyncing, selectUnsyncedCount } =
  syncSlice.selectors;
