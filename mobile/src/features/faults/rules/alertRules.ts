import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { NotificationChannel } from '@/services/notifications/NotificationService';

import { compareBySeverity, formatCodeKey, type FaultCode, type FaultEvent } from '../faultEvent';

/** Controllers start one after another at key-on. Faults this close to a sound share it. */
const SHARED_SOUND_MS = 10 * SECOND_MS;
const RETURN_SILENCE_MS = 30 * MINUTE_MS;
const REPEAT_AFTER_MS = 15 * MINUTE_MS;

interface Sound {
  timeMs: number;
  isCritical: boolean;
}

/** The sound that each pair last made or shared, by code key. */
export type LastSounds = Readonly<Record<string, Sound>>;

export interface AlertCandidates {
  raisedFaults: FaultEvent[];
  /** Active faults for which `isRepeatAlertDue` held when they were reported again. */
  repeatFaults: FaultEvent[];
}

export interface FaultAlert {
  fault: FaultEvent;
  channel: NotificationChannel;
}

interface AlertPlan {
  /** Most severe first. At most one alert has a sound. */
  alerts: FaultAlert[];
  lastSounds: LastSounds;
}

/** A time in the future, left by a clock that was set back, suppresses nothing. */
function isWithin(durationMs: number, timeMs: number | undefined, nowMs: number): boolean {
  return timeMs !== undefined && timeMs <= nowMs && nowMs - timeMs < durationMs;
}

export function isRepeatAlertDue(fault: FaultEvent, nowMs: number): boolean {
  return fault.severity === 'critical' && nowMs - fault.lastSeen >= REPEAT_AFTER_MS;
}

/** True if a push message or a repeat alert for `code` would duplicate its last alert. */
export function hasRecentSound(lastSounds: LastSounds, code: FaultCode, nowMs: number): boolean {
  return isWithin(REPEAT_AFTER_MS, lastSounds[formatCodeKey(code)]?.timeMs, nowMs);
}

/** A critical fault shares only a critical sound, since a silenced phone plays no other. */
function findSharedSound(
  lastSounds: LastSounds,
  fault: FaultEvent,
  nowMs: number,
): Sound | undefined {
  return Object.values(lastSounds)
    .filter((sound) => sound.isCritical || fault.severity !== 'critical')
    .find((sound) => isWithin(SHARED_SOUND_MS, sound.timeMs, nowMs));
}

function getChannel(fault: FaultEvent, { hasSound }: { hasSound: boolean }): NotificationChannel {
  if (fault.severity === 'critical') return hasSound ? 'criticalFault' : 'silentCriticalFault';
  return hasSound ? 'fault' : 'silentFault';
}

/** Chooses the channel of each alert that one frame or push message causes. */
export function planAlerts(
  { raisedFaults, repeatFaults }: AlertCandidates,
  previousSounds: LastSounds,
  nowMs: number,
): AlertPlan {
  const lastSounds = Object.fromEntries(
    Object.entries(previousSounds).filter(([, { timeMs }]) =>
      isWithin(RETURN_SILENCE_MS, timeMs, nowMs),
    ),
  );
  const dueRepeats = repeatFaults.filter((fault) => !hasRecentSound(lastSounds, fault, nowMs));
  const faults = [...raisedFaults, ...dueRepeats].sort(compareBySeverity);

  const alerts: FaultAlert[] = [];
  for (const fault of faults) {
    const codeKey = formatCodeKey(fault);
    const isCritical = fault.severity === 'critical';
    const isSilentReturn = !isCritical && codeKey in lastSounds;
    const sharedSound = findSharedSound(lastSounds, fault, nowMs);
    const hasSound = !isSilentReturn && !sharedSound;

    if (!isSilentReturn) lastSounds[codeKey] = sharedSound ?? { timeMs: nowMs, isCritical };
    alerts.push({ fault, channel: getChannel(fault, { hasSound }) });
  }
  return { alerts, lastSounds };
}
