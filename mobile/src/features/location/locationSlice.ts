import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import { frameReceived } from '@/features/link/linkSlice';
import type { GpsFix, TrackingStatus } from '@/services/location/LocationService';

import { getGatewayPosition, type TruckPosition } from './truckPosition';

interface LocationState {
  truckPosition: TruckPosition | null;
  /** Null between trips. */
  trackingStatus: TrackingStatus | null;
  isExplanationVisible: boolean;
  hasOpenInMapsFailed: boolean;
}

const initialState: LocationState = {
  truckPosition: null,
  trackingStatus: null,
  isExplanationVisible: false,
  hasOpenInMapsFailed: false,
};

/** An unfiltered phone fix. The trip rules decide whether it is the truck's position. */
export const gpsFixReceived = createAction<{ fix: GpsFix; nowMs: number }>('location/fixReceived');

export const locationPermissionRequested = createAction('location/permissionRequested');

export const openInMapsRequested = createAction('location/openInMapsRequested');

/** The driver's answer to the explanation that precedes the background location prompt. */
export const explanationAnswered = createAction<{ isAccepted: boolean }>(
  'location/explanationAnswered',
);

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    truckPositionRestored(state, action: PayloadAction<TruckPosition | null>) {
      state.truckPosition ??= action.payload;
    },
    phonePositionAccepted(state, action: PayloadAction<TruckPosition>) {
      state.truckPosition = action.payload;
    },
    trackingStatusRead(state, action: PayloadAction<TrackingStatus | null>) {
      state.trackingStatus = action.payload;
    },
    explanationShown(state) {
      state.isExplanationVisible = true;
    },
    explanationHidden(state) {
      state.isExplanationVisible = false;
    },
    openInMapsFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasOpenInMapsFailed = action.payload.hasFailed;
    },
  },
  extraReducers(builder) {
    builder.addCase(frameReceived, (state, { payload: frame }) => {
      const gatewayPosition = getGatewayPosition(state.truckPosition, frame);
      if (gatewayPosition) state.truckPosition = gatewayPosition;
    });
    builder.addCase(truckReleased, () => initialState);
  },
  selectors: {
    /** The truck's last known position, from the phone or else the gateway. */
    selectTruckPosition: (state) => state.truckPosition,
    selectTrackingStatus: (state) => state.trackingStatus,
    selectIsExplanationVisible: (state) => state.isExplanationVisible,
    selectHasOpenInMapsFailed: (state) => state.hasOpenInMapsFailed,
  },
});

export const {
  truckPositionRestored,
  phonePositionAccepted,
  trackingStatusRead,
  explanationShown,
  explanationHidden,
  openInMapsFinished,
} = locationSlice.actions;

export const {
  selectTruckPosition,
  selectTrackingStatus,
  selectIsExplanationVisible,
  selectHasOpenInMapsFailed,
} = locationSlice.selectors;
