import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { NotificationChannel } from '@/services/notifications/NotificationService';

import { compareBySeverity, formatCodeKey, type FaultCode, type FaultEvent } from './faultEvent';

/** Controllers start one after another at key-on. Faults this close to a sound share it. */
const SHARED_SOUND_MS = 10 * SECOND_MS;
const RETURN_SILENCE_MS = 30 * MINUTE_MS;
const REPEAT_AFTER_MS = 15 * MINUTE_MS;

/** The time of each pair's last sound, by code key. */
export type SoundTimes = Readonly<Record<string, number>>;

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
  soundTimes: SoundTimes;
}

/** A time in the future, left by a clock that was set back, suppresses nothing. */
function isWithin(durationMs: number, timeMs: number | undefined, nowMs: number): boolean {
  return timeMs !== undefined && timeMs <= nowMs && nowMs - timeMs < durationMs;
}

export function isRepeatAlertDue(fault: FaultEvent, nowMs: number): boolean {
  return fault.severity === 'critical' && nowMs - fault.lastSeen >= REPEAT_AFTER_MS;
}

/** True if a push message or a repeat alert for `code` would duplicate its last alert. */
export function hasRecentSound(soundTimes: SoundTimes, code: FaultCode, nowMs: number): boolean {
  return isWithin(REPEAT_AFTER_MS, soundTimes[formatCodeKey(code)], nowMs);
}

/** Chooses the channel of each alert that one frame or push message causes. */
export function planAlerts(
  { raisedFaults, repeatFaults }: AlertCandidates,
  previousSoundTimes: SoundTimes,
  nowMs: number,
): AlertPlan {
  const soundTimes = Object.fromEntries(
    Object.entries(previousSoundTimes).filter(([, timeMs]) =>
      isWithin(RETURN_SILENCE_MS, timeMs, nowMs),
    ),
  );
  const dueRepeats = repeatFaults.filter((fault) => !hasRecentSound(soundTimes, fault, nowMs));
  const faults = [...raisedFaults, ...dueRepeats].sort(compareBySeverity);

  // A critical fault never shares an earlier sound.
  let sharedSoundAtMs =
    faults[0]?.severity === 'critical'
      ? undefined
      : Object.values(soundTimes).find((timeMs) => isWithin(SHARED_SOUND_MS, timeMs, nowMs));

  const alerts: FaultAlert[] = [];
  for (const fault of faults) {
    const codeKey = formatCodeKey(fault);
    const isCritical = fault.severity === 'critical';
    let channel: NotificationChannel = 'silentFault';

    if (isCritical || !(codeKey in soundTimes)) {
      if (sharedSoundAtMs === undefined) {
        channel = isCritical ? 'criticalFault' : 'fault';
        sharedSoundAtMs = nowMs;
      }
      soundTimes[codeKey] = sharedSoundAtMs;
    }
    alerts.push({ fault, channel });
  }
  return { alerts, soundTimes };
}
