import type { Position } from '@/lib/position';
import type { Unsubscribe } from '@/lib/subscription';

import type { Permission } from '../permission';

export interface GpsFix extends Position {
  timestampMs: number;
  accuracyM: number | null;
  speedKph: number | null;
}

export interface LocationService {
  foregroundPermission: Permission;
  backgroundPermission: Permission;
  /** Reports fixes between `startTracking` and `stopTracking`. */
  watchFixes(listener: (fix: GpsFix) => void): Unsubscribe;
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
}
