import type { Frame } from '@/features/link/frames/frame';
import type { GpsFix } from '@/services/location/LocationService';

/** An input of the trip rules. `start` and `end` are the driver's buttons. */
export type TripEvent =
  | { type: 'frame'; phoneTimeMs: number; frame: Frame }
  | { type: 'fix'; phoneTimeMs: number; fix: GpsFix }
  | { type: 'tick' | 'start' | 'end'; phoneTimeMs: number };
