import type { Position } from '@/lib/position';

/** `mixed` means that GPS measured a stretch on which the odometer was stuck or missing. */
export type DistanceSource = 'odometer' | 'gps' | 'mixed';

/** What the trip rules measure. Timestamps are epoch milliseconds. */
export interface TripTotals {
  startedAt: number;
  endedAt: number | null;
  startOdometerKm: number | null;
  /** While the trip is active, the latest value. */
  endOdometerKm: number | null;
  distanceKm: number;
  distanceSource: DistanceSource | null;
  durationSec: number;
  movingSec: number;
  idlingSec: number;
  topSpeedKph: number | null;
}

export interface Trip extends TripTotals {
  id: string;
  driverId: string;
  truckId: string;
  state: 'active' | 'ended';
}

export interface RoutePoint extends Position {
  seq: number;
  ts: number;
  speedKph: number | null;
}

export interface TripPoint extends RoutePoint {
  tripId: string;
}
