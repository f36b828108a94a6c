import type { Position } from '@/lib/position';
import type { Unsubscribe } from '@/lib/subscription';

import type { Permission } from '../permission';

export interface GpsFix extends Position {
  timestampMs: number;
  accuracyM: number | null;
  speedKph: number | null;
}

/**
 * - `precise`, `approximate`: tracking, with the accuracy that the driver allowed.
 * - `deferred`: the system lets tracking start only once the app is in the foreground.
 * - `denied`: the app has no location permission.
 * - `servicesOff`: location is switched off for the whole phone.
 */
export type TrackingStatus = 'precise' | 'approximate' | 'deferred' | 'denied' | 'servicesOff';

export interface LocationService {
  foregroundPermission: Permission;
  backgroundPermission: Permission;
  /** Reports fixes between `startTracking` and `stopTracking`. */
  watchFixes(listener: (fix: GpsFix) => void): Unsubscribe;
  /** Tracks if the phone allows it now, and never prompts. Call it again to retry or to recheck. */
  startTracking(): Promise<TrackingStatus>;
  /** Also stops tracking that an earlier process started. */
  stopTracking(): Promise<void>;
}
