import type { TruckPosition } from '@/features/location/truckPosition';
import type { Sample } from '@/features/telemetry/samples';

import type { TripProgress } from './tripProgress';

/** All that the trip rules know about one truck. It is stored as JSON to survive a restart. */
export interface TripRecorderState {
  progress: TripProgress | null;
  truckPosition: TruckPosition | null;
  /** The latest odometer value, from which a trip can start. */
  odometer?: Sample;
  lastEndedAtMs: number;
}

export const INITIAL_RECORDER_STATE: TripRecorderState = {
  progress: null,
  truckPosition: null,
  lastEndedAtMs: 0,
};
