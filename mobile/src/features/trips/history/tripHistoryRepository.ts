import type { FaultEvent } from '@/features/faults/faultEvent';
import { getFaultsRaisedBetween } from '@/features/faults/faultRepository';
import { getMetricSeries, type MetricSeries } from '@/features/telemetry/metricSeriesRepository';
import type { Position } from '@/lib/position';
import type { Database } from '@/services/database/Database';

import type { Trip } from '../trip';
import { getRoute, getTrip, TRIP_COLUMNS } from '../tripRepository';
import {
  getLastSevenDayStarts,
  groupTripsByDay,
  type GetStartOfDayMs,
  type TripDay,
} from './tripDays';

const MIN_PAGE_SIZE = 30;

export const FIRST_PAGE_CURSOR_MS = Number.MAX_SAFE_INTEGER;

export interface TripPage {
  days: TripDay[];
  /** The next page holds trips that started before this. Null after the last page. */
  nextCursorMs: number | null;
}

export interface TripDetail {
  trip: Trip;
  route: Position[];
  speedSeries: MetricSeries;
  faults: FaultEvent[];
}

function getEndedTrips(database: Database, fromMs: number, beforeMs: number): Promise<Trip[]> {
  return database.getRows<Trip>(
    `SELECT ${TRIP_COLUMNS} FROM trips
     WHERE startedAt >= ? AND startedAt < ? AND state = 'ended'
     ORDER BY startedAt DESC, id DESC`,
    [fromMs, beforeMs],
  );
}

/** Reads the trips that started before `cursorMs`. A page holds whole days, so it splits no total. */
export async function getTripPage(
  database: Database,
  cursorMs: number,
  getStartOfDayMs: GetStartOfDayMs,
): Promise<TripPage> {
  const [lastTrip] = await database.getRows<Pick<Trip, 'startedAt'>>(
    `SELECT startedAt FROM trips
     WHERE startedAt < ? AND state = 'ended'
     ORDER BY startedAt DESC LIMIT 1 OFFSET ?`,
    [cursorMs, MIN_PAGE_SIZE - 1],
  );
  const nextCursorMs = lastTrip ? getStartOfDayMs(lastTrip.startedAt) : null;
  const trips = await getEndedTrips(database, nextCursorMs ?? 0, cursorMs);
  return { days: groupTripsByDay(trips, getStartOfDayMs), nextCursorMs };
}

/** Reads today and the six days before, oldest first, including days without a trip. */
export async function getLastSevenDays(
  database: Database,
  nowMs: number,
  getStartOfDayMs: GetStartOfDayMs,
): Promise<TripDay[]> {
  const dayStarts = getLastSevenDayStarts(nowMs, getStartOfDayMs);
  const trips = await getEndedTrips(database, Math.min(...dayStarts), FIRST_PAGE_CURSOR_MS);
  const days = groupTripsByDay(trips, getStartOfDayMs);
  return dayStarts.map(
    (dayStartMs) => days.find((day) => day.dayStartMs === dayStartMs) ?? { dayStartMs, trips: [] },
  );
}

export async function getTripDetail(
  database: Database,
  tripId: string,
): Promise<TripDetail | null> {
  const trip = await getTrip(database, tripId);
  if (!trip || trip.endedAt === null) return null;

  const { truckId, startedAt: fromMs, endedAt: toMs } = trip;
  return {
    trip,
    route: await getRoute(database, tripId),
    speedSeries: await getMetricSeries(database, { truckId, metric: 'speedKph', fromMs, toMs }),
    faults: await getFaultsRaisedBetween(database, truckId, fromMs, toMs),
  };
}
