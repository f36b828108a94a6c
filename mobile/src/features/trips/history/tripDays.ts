import type { Trip } from '../trip';

export type GetStartOfDayMs = (timestampMs: number) => number;

/** The trips that started on one calendar day, newest first. */
export interface TripDay {
  dayStartMs: number;
  trips: Trip[];
}

interface TripSum {
  tripCount: number;
  distanceKm: number;
  durationSec: number;
}

export function sumTrips(trips: readonly Trip[]): TripSum {
  return {
    tripCount: trips.length,
    distanceKm: trips.reduce((sum, trip) => sum + trip.distanceKm, 0),
    durationSec: trips.reduce((sum, trip) => sum + trip.durationSec, 0),
  };
}

/** `trips` must be newest first. */
export function groupTripsByDay(trips: Trip[], getStartOfDayMs: GetStartOfDayMs): TripDay[] {
  const days: TripDay[] = [];
  for (const trip of trips) {
    const day = days.at(-1);
    if (day && trip.startedAt >= day.dayStartMs) day.trips.push(trip);
    else days.push({ dayStartMs: getStartOfDayMs(trip.startedAt), trips: [trip] });
  }
  return days;
}

/** Returns the starts of today and the six days before, oldest first. Days are not all 24 h long. */
export function getLastSevenDayStarts(nowMs: number, getStartOfDayMs: GetStartOfDayMs): number[] {
  const dayStarts: number[] = [];
  let timestampMs = nowMs;
  while (dayStarts.length < 7) {
    const dayStartMs = getStartOfDayMs(timestampMs);
    dayStarts.unshift(dayStartMs);
    timestampMs = dayStartMs - 1;
  }
  return dayStarts;
}
