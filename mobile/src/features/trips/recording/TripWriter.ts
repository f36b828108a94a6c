import { formatTripPointId } from '@cabsight/contract';
import { put, type SagaGenerator } from 'typed-redux-saga';

import type { RecordKey } from '@/features/sync/queueRepository';
import { saveRecords } from '@/features/sync/saveRecords';
import { MINUTE_MS } from '@/lib/time';
import type { Database } from '@/services/database/Database';

import type { TripRecorderState } from '../rules/recorderState';
import type { Trip, TripPoint } from '../trip';
import { insertTripPoint, upsertTrip } from '../tripRepository';
import { endedTripSaved } from '../tripsSlice';
import { CHECKPOINT_INTERVAL_MS, getCheckpointIntervalMs, setCheckpoint } from './checkpoint';

const ACTIVE_TRIP_QUEUE_INTERVAL_MS = MINUTE_MS;

/** Bounds the cost of each retry while the disk is full. */
const MAX_POINTS_PER_WRITE = 200;

/** Decides when one truck's trip data is written, and keeps it until a write has committed. */
export class TripWriter {
  private endedTrips: Trip[] = [];
  private points: TripPoint[] = [];
  private attemptedAtMs = 0;
  private hasFailed = false;
  private isFlushRequested = false;
  private lastQueued: { tripId: string; atMs: number } | null = null;

  constructor(
    private readonly database: Database,
    private readonly truckId: string,
    private savedState: TripRecorderState,
  ) {}

  addEndedTrip(trip: Trip): void {
    this.endedTrips.push(trip);
  }

  addPoints(points: TripPoint[]): void {
    this.points.push(...points);
  }

  /** Makes the next write due at once, and has it queue the active trip. */
  requestFlush(): void {
    this.isFlushRequested = true;
  }

  isWriteDue(state: TripRecorderState, nowMs: number): boolean {
    if (this.isFlushRequested) return true;

    const elapsedMs = Math.abs(nowMs - this.attemptedAtMs);
    if (this.hasFailed) return elapsedMs >= CHECKPOINT_INTERVAL_MS;
    if (this.endedTrips.length > 0 || this.points.length > 0) return true;
    if (state.progress?.isConfirmed && this.hasQueueIntervalElapsed(nowMs)) return true;
    return elapsedMs >= getCheckpointIntervalMs(this.savedState, state);
  }

  /** Writes trips, points and `state` in one transaction, so that they agree after a restart. */
  *writeChanges(
    state: TripRecorderState,
    activeTrip: Trip | null,
    nowMs: number,
  ): SagaGenerator<void> {
    // More can be added while the transaction runs.
    const endedTrips = this.endedTrips.slice();
    const points = this.points.slice(0, MAX_POINTS_PER_WRITE);
    const trips = activeTrip ? [...endedTrips, activeTrip] : endedTrips;
    const isNewTrip = activeTrip !== null && activeTrip.id !== this.lastQueued?.tripId;
    const shouldQueueActiveTrip =
      isNewTrip || this.isFlushRequested || this.hasQueueIntervalElapsed(nowMs);

    this.isFlushRequested = false;
    this.attemptedAtMs = nowMs;
    const isSaved = yield* saveRecords(this.database, {
      write: async (transaction) => {
        for (const trip of trips) await upsertTrip(transaction, trip);
        for (const point of points) await insertTripPoint(transaction, point);
        await setCheckpoint(transaction, this.truckId, state);
      },
      queue: getRecordKeys(shouldQueueActiveTrip ? trips : endedTrips, points),
      isUrgent: isNewTrip || endedTrips.length > 0,
    });
    this.hasFailed = !isSaved;
    if (!isSaved) return;

    this.savedState = state;
    this.endedTrips = this.endedTrips.slice(endedTrips.length);
    this.points = this.points.slice(points.length);
    if (activeTrip && shouldQueueActiveTrip)
      this.lastQueued = { tripId: activeTrip.id, atMs: nowMs };
    if (endedTrips.length > 0) yield* put(endedTripSaved());
  }

  private hasQueueIntervalElapsed(nowMs: number): boolean {
    return Math.abs(nowMs - (this.lastQueued?.atMs ?? 0)) >= ACTIVE_TRIP_QUEUE_INTERVAL_MS;
  }
}

function getRecordKeys(trips: Trip[], points: TripPoint[]): RecordKey[] {
  return [
    ...trips.map(({ id }): RecordKey => ({ entity: 'trip', entityId: id })),
    ...points.map(({ tripId, seq }): RecordKey => ({
      entity: 'tripPoint',
      entityId: formatTripPointId(tripId, seq),
    })),
  ];
}
