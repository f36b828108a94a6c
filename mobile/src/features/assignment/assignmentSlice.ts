import type { Profile } from '@cabsight/contract';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestFailure } from '@/services/api/ApiError';

interface AssignmentState {
  profile: Profile | null;
  isChecking: boolean;
  checkFailure: RequestFailure | null;
  /** True from a change of truck until the driver dismisses its banner. */
  hasTruckChanged: boolean;
}

const initialState: AssignmentState = {
  profile: null,
  isChecking: true,
  checkFailure: null,
  hasTruckChanged: false,
};

export const assignmentCheckRequested = createAction('assignment/checkRequested');

/** A profile from SQLite or the server. `profileApplied` follows once the old truck is released. */
export const profileReceived = createAction<Profile>('assignment/profileReceived');

export const assignmentSlice = createSlice({
  name: 'assignment',
  initialState,
  reducers: {
    assignmentCheckStarted(state) {
      state.isChecking = true;
    },
    assignmentCheckFinished(state, action: PayloadAction<{ failure: RequestFailure | null }>) {
      state.isChecking = false;
      state.checkFailure = action.payload.failure;
    },
    profileApplied(state, action: PayloadAction<Profile>) {
      state.profile = action.payload;
    },
    /** The driver no longer has the previous truck. Each slice drops that truck's live state. */
    truckReleased(state) {
      state.hasTruckChanged = true;
    },
    truckChangeDismissed(state) {
      state.hasTruckChanged = false;
    },
  },
  selectors: {
    selectAssignment: (state) => state,
    selectProfile: (state) => state.profile,
    selectAssignedTruck: (state) => state.profile?.truck ?? null,
    selectHasTruck: (state) => Boolean(state.profile?.truck),
    selectHasTruckChanged: (state) => state.hasTruckChanged,
  },
});

export const {
  assignmentCheckStarted,
  assignmentCheckFinished,
  profileApplied,
  truckReleased,
  truckChangeDismissed,
} = assignmentSlice.actions;

export const {
  selectAssignment,
  selectProfile,
  selectAssignedTruck,
  selectHasTruck,
  selectHasTruckChanged,
} = assignmentSlice.selectors;
