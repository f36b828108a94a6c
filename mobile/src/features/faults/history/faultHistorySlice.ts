import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import type { Loadable } from '@/lib/loadable';

import type { FaultEvent } from '../faultEvent';
import { FIRST_PAGE_CURSOR, type FaultCursor, type FaultPage } from '../faultRepository';
import { faultsCleared } from '../faultsSlice';

/** `data` is null if no fault has the requested id. */
type FaultLookup = Loadable<FaultEvent | null>;

interface FaultHistoryState {
  /** The pages read so far, and the faults that cleared since the truck was assigned. */
  clearedFaults: EntityState<FaultEvent, string>;
  /** Null once the last page has been read. */
  nextCursor: FaultCursor | null;
  pageStatus: Loadable<FaultPage>['status'];
  lookupsById: Record<string, FaultLookup>;
  /** The fault whose share sheet failed to open. */
  shareFailureId: string | null;
}

const clearedAdapter = createEntityAdapter<FaultEvent>({
  sortComparer: (first, second) => second.firstSeen - first.firstSeen,
});
const clearedSelectors = clearedAdapter.getSelectors();

const initialState: FaultHistoryState = {
  clearedFaults: clearedAdapter.getInitialState(),
  nextCursor: FIRST_PAGE_CURSOR,
  pageStatus: 'loading',
  lookupsById: {},
  shareFailureId: null,
};

export const faultHistorySlice = createSlice({
  name: 'faultHistory',
  initialState,
  reducers: {
    faultPageRequested(state) {
      if (state.nextCursor) state.pageStatus = 'loading';
    },
    faultPageRead(state, { payload: page }: PayloadAction<FaultPage>) {
      clearedAdapter.addMany(state.clearedFaults, page.faults);
      state.nextCursor = page.nextCursor;
      state.pageStatus = 'ready';
    },
    faultPageFailed(state) {
      state.pageStatus = 'error';
    },
    faultLookupRequested(state, action: PayloadAction<{ faultId: string }>) {
      state.lookupsById[action.payload.faultId] = { status: 'loading' };
    },
    faultLookupFinished(state, action: PayloadAction<{ faultId: string; lookup: FaultLookup }>) {
      state.lookupsById[action.payload.faultId] = action.payload.lookup;
    },
    faultShareRequested(state, _action: PayloadAction<FaultEvent>) {
      state.shareFailureId = null;
    },
    faultShareFailed(state, action: PayloadAction<{ faultId: string }>) {
      state.shareFailureId = action.payload.faultId;
    },
  },
  extraReducers(builder) {
    builder.addCase(faultsCleared, (state, action) => {
      clearedAdapter.addMany(state.clearedFaults, action.payload);
    });
    builder.addCase(truckReleased, () => initialState);
  },
  selectors: {
    selectClearedFaults: (state) => clearedSelectors.selectAll(state.clearedFaults),
    selectClearedFault: (state, faultId: string) => state.clearedFaults.entities[faultId],
    selectNextFaultCursor: (state) => state.nextCursor,
    selectFaultPageStatus: (state) => state.pageStatus,
    selectFaultLookup: (state, faultId: string) => state.lookupsById[faultId],
    selectShareFailureId: (state) => state.shareFailureId,
  },
});

export const {
  faultPageRequested,
  faultPageRead,
  faultPageFailed,
  faultLookupRequested,
  faultLookupFinished,
  faultShareRequested,
  faultShareFailed,
} = faultHistorySlice.actions;

export const {
  selectClearedFaults,
  selectClearedFault,
  selectNextFaultCursor,
  selectFaultPageStatus,
  selectFaultLookup,
  selectShareFailureId,
} = faultHistorySlice.selectors;
