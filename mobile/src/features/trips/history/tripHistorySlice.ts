import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Loadable } from '@/lib/loadable';

import type { TripDay } from './tripDays';
import type { TripDetail, TripPage } from './tripHistoryRepository';

/** The pages read so far. */
export interface TripHistory extends TripPage {
  lastSevenDays: TripDay[];
}

interface TripHistoryState {
  history: Loadable<TripHistory>;
  pageStatus: Loadable<TripPage>['status'];
  /** The trips that a screen shows. `data` is null for a trip that has been pruned. */
  detailsById: Record<string, Loadable<TripDetail | null>>;
}

const LOADING = { status: 'loading' } as const;

const initialState: TripHistoryState = { history: LOADING, pageStatus: 'ready', detailsById: {} };

export const tripHistorySlice = createSlice({
  name: 'tripHistory',
  initialState,
  reducers: {
    tripHistoryOpened(state) {
      state.history = LOADING;
    },
    tripHistoryClosed(state) {
      state.history = LOADING;
    },
    tripHistoryRead(state, action: PayloadAction<Loadable<TripHistory>>) {
      state.history = action.payload;
      state.pageStatus = 'ready';
    },
    tripPageRequested(state) {
      state.pageStatus = 'loading';
    },
    tripPageRead(state, { payload: page }: PayloadAction<TripPage>) {
      if (state.history.status !== 'ready') return;
      state.history.data.days.push(...page.days);
      state.history.data.nextCursorMs = page.nextCursorMs;
      state.pageStatus = 'ready';
    },
    tripPageFailed(state) {
      state.pageStatus = 'error';
    },
    tripDetailOpened(state, action: PayloadAction<{ tripId: string }>) {
      state.detailsById[action.payload.tripId] = LOADING;
    },
    tripDetailClosed(state, action: PayloadAction<{ tripId: string }>) {
      delete state.detailsById[action.payload.tripId];
    },
    tripDetailRead(
      state,
      action: PayloadAction<{ tripId: string; detail: Loadable<TripDetail | null> }>,
    ) {
      const { tripId, detail } = action.payload;
      if (tripId in state.detailsById) state.detailsById[tripId] = detail;
    },
  },
  selectors: {
    selectTripHistory: (state) => state.history,
    selectTripPageStatus: (state) => state.pageStatus,
    selectTripDetail: (state, tripId: string) => state.detailsById[tripId] ?? LOADING,
  },
});

export const {
  tripHistoryOpened,
  tripHistoryClosed,
  tripHistoryRead,
  tripPageRequested,
  tripPageRead,
  tripPageFailed,
  tripDetailOpened,
  tripDetailClosed,
  tripDetailRead,
} = tripHistorySlice.actions;

export const { selectTripHistory, selectTripPageStatus, selectTripDetail } =
  tripHistorySlice.selectors;
