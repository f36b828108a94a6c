import { formatCodeKey, type FaultEvent } from '../faultEvent';
import { isRepeatAlertDue, type AlertCandidates } from './alertRules';

interface TrackedFault {
  fault: FaultEvent;
  /** The start of the 60 s after which an unreported fault clears. */
  absentSinceMs: number;
  /** Each `occurrences` value so far. A gateway that alternates between them forces no write. */
  knownCounts: number[];
}

/** One truck's active faults. */
export interface FaultTracker {
  faultsByCode: ReadonlyMap<string, TrackedFault>;
  /** The time of the last frame with engine data; null after a restart or an outage. */
  lastDataAtMs: number | null;
}

/** The result of applying one event to a tracker. */
export interface FaultUpdate extends AlertCandidates {
  tracker: FaultTracker;
  /** Every fault with a changed field. New faults are in frame order. */
  changedFaults: FaultEvent[];
  hasStateChange: boolean;
  hasCountChange: boolean;
}

export const EMPTY_TRACKER: FaultTracker = { faultsByCode: new Map(), lastDataAtMs: null };

export function createUpdate(tracker: FaultTracker): FaultUpdate {
  return {
    tracker,
    changedFaults: [],
    raisedFaults: [],
    repeatFaults: [],
    hasStateChange: false,
    hasCountChange: false,
  };
}

export function trackFault(fault: FaultEvent, nowMs: number): TrackedFault {
  return { fault, absentSinceMs: nowMs, knownCounts: [fault.occurrences] };
}

export function getTrackedFaults(tracker: FaultTracker): FaultEvent[] {
  return Array.from(tracker.faultsByCode.values(), ({ fault }) => fault);
}

export function clearFault(fault: FaultEvent, nowMs: number): FaultEvent {
  return { ...fault, state: 'cleared', clearedAt: Math.max(nowMs, fault.lastSeen) };
}

/**
 * Adds the active faults that were read from storage. If the read succeeded late, a pair may have
 * been raised again meanwhile; its stored event is then cleared, since only one can be active.
 */
export function applyStoredFaults(
  tracker: FaultTracker,
  storedFaults: FaultEvent[],
  nowMs: number,
): FaultUpdate {
  const faultsByCode = new Map(tracker.faultsByCode);
  const update = createUpdate({ ...tracker, faultsByCode });

  for (const storedFault of storedFaults) {
    const codeKey = formatCodeKey(storedFault);
    const liveFault = faultsByCode.get(codeKey)?.fault;
    if (!liveFault) {
      faultsByCode.set(codeKey, trackFault(storedFault, nowMs));
    } else if (liveFault.id !== storedFault.id) {
      update.changedFaults.push(clearFault(storedFault, liveFault.firstSeen));
      update.hasStateChange = true;
    }
  }
  return update;
}

/** Raises the fault of a push message, or escalates the active fault of its pair to critical. */
export function applyPushedFault(tracker: FaultTracker, pushedFault: FaultEvent): FaultUpdate {
  const nowMs = pushedFault.firstSeen;
  const codeKey = formatCodeKey(pushedFault);
  const faultsByCode = new Map(tracker.faultsByCode);
  const update = createUpdate({ ...tracker, faultsByCode });

  const tracked = faultsByCode.get(codeKey);
  if (tracked?.fault.severity === 'critical') {
    if (isRepeatAlertDue(tracked.fault, nowMs)) update.repeatFaults.push(tracked.fault);
    return update;
  }

  const fault: FaultEvent = tracked ? { ...tracked.fault, severity: 'critical' } : pushedFault;
  faultsByCode.set(codeKey, trackFault(fault, nowMs));
  update.changedFaults.push(fault);
  update.raisedFaults.push(fault);
  update.hasStateChange = true;
  return update;
}
