import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { logError } from '@/lib/logError';
import type { Unsubscribe } from '@/lib/subscription';

import type { GpsFix } from './LocationService';

export const LOCATION_TASK_NAME = 'trip-location';

const KPH_PER_METER_PER_SECOND = 3.6;

const listeners = new Set<(fix: GpsFix) => void>();

/** iOS reports an unknown speed as -1, and an invalid position as a negative accuracy. */
function toGpsFix({ coords, timestamp }: LocationObject): GpsFix {
  const { latitude, longitude, accuracy, speed } = coords;
  return {
    lat: latitude,
    lon: longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: accuracy !== null && accuracy < 0 ? Infinity : accuracy,
    speedKph: speed !== null && speed >= 0 ? speed * KPH_PER_METER_PER_SECOND : null,
  };
}

// The system can start the app just to run this task, so it is defined as the bundle loads.
defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  if (error) {
    logError(`The location task failed with code ${error.code}`, error.message);
    return;
  }
  const fixes = data.locations.map(toGpsFix);
  for (const fix of fixes.sort((first, second) => first.timestampMs - second.timestampMs)) {
    for (const listener of listeners) listener(fix);
  }
});

/** Reports each fix that the task receives, oldest first. */
export function watchTaskFixes(listener: (fix: GpsFix) => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
