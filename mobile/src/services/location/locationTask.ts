import { stopLocationUpdatesAsync, type LocationObject } from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';
import type { Unsubscribe } from '@/lib/subscription';

import type { GpsFix } from './LocationService';

export const LOCATION_TASK_NAME = 'trip-location';

const KPH_PER_METER_PER_SECOND = 3.6;

/** Ample time for a relaunched app to restore its session and start listening. */
const LISTENER_TIMEOUT_MS = 30_000;

const listeners = new Set<(fix: GpsFix) => void>();
let unobservedSinceMs: number | null = null;
let hasPendingEvent = false;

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

/** The task outlives a killed process. With no driver signed in, nothing else would stop it. */
async function stopUnobservedTask(): Promise<void> {
  unobservedSinceMs ??= Date.now();
  if (Math.abs(Date.now() - unobservedSinceMs) < LISTENER_TIMEOUT_MS) return;

  unobservedSinceMs = null;
  await stopLocationUpdatesAsync(LOCATION_TASK_NAME);
}

async function handleTaskEvent({
  data,
  error,
}: TaskManagerTaskBody<{ locations: LocationObject[] }>): Promise<void> {
  if (error) {
    logError(`The location task failed with code ${error.code}`, error.message);
    return;
  }
  const fixes = data.locations.map(toGpsFix);
  for (const fix of fixes.sort((first, second) => first.timestampMs - second.timestampMs)) {
    for (const listener of listeners) listener(fix);
  }
  if (listeners.size === 0) await stopUnobservedTask();

  // If Android relaunched the app for this task, expo-task-manager destroys the JavaScript runtime,
  // and the truck link with it, 2 s after the last pending event. So one event stays pending.
  if (Platform.OS === 'android' && !hasPendingEvent) {
    hasPendingEvent = true;
    await new Promise(() => {});
  }
}

// The system can start the app just to run this task, so it is defined as the bundle loads.
defineTask(LOCATION_TASK_NAME, handleTaskEvent);

/** Reports each fix that the task receives, oldest first. */
export function watchTaskFixes(listener: (fix: GpsFix) => void): Unsubscribe {
  unobservedSinceMs = null;
  listeners.add(listener);
  return () => listeners.delete(listener);
}
