import type { Frame, TroubleCode } from '@/features/link/frames/frame';
import { isStale } from '@/features/telemetry/samples';
import { MINUTE_MS } from '@/lib/time';

import { formatCodeKey, type FaultEvent } from '../faultEvent';
import { isRepeatAlertDue } from './alertRules';
import {
  clearFault,
  createUpdate,
  trackFault,
  type FaultTracker,
  type FaultUpdate,
} from './faultTracker';

const CLEAR_AFTER_MS = MINUTE_MS;

/** Keeps one report of each pair: the one with the highest count. */
function getReportsByCode(frame: Frame): Map<string, TroubleCode> {
  const reports = new Map<string, TroubleCode>();
  for (const report of frame.troubleCodes ?? []) {
    const codeKey = formatCodeKey(report);
    const previous = reports.get(codeKey);
    if (!previous || (report.occurrenceCount ?? 0) > (previous.occurrenceCount ?? 0)) {
      reports.set(codeKey, report);
    }
  }
  return reports;
}

/** Returns the reports in `frame` that need a new FaultEvent. */
export function getNewReports(tracker: FaultTracker, frame: Frame): TroubleCode[] {
  const newReports: TroubleCode[] = [];
  for (const [codeKey, report] of getReportsByCode(frame)) {
    const tracked = tracker.faultsByCode.get(codeKey);
    if (!tracked || tracked.fault.isPushOnly) newReports.push(report);
  }
  return newReports;
}

/** If several controllers report a pair, the fault follows the one with the highest count. */
function applyReport(fault: FaultEvent, report: TroubleCode, nowMs: number): FaultEvent {
  const lastSeen = Math.max(nowMs, fault.firstSeen);
  const { sourceAddress } = report;
  const occurrences = Math.max(report.occurrenceCount ?? fault.occurrences, 1);

  if (sourceAddress === fault.sourceAddress || occurrences > fault.occurrences) {
    return { ...fault, lastSeen, sourceAddress, occurrences };
  }
  return { ...fault, lastSeen };
}

function isDataContinuous({ lastDataAtMs }: FaultTracker, nowMs: number): boolean {
  return lastDataAtMs !== null && nowMs >= lastDataAtMs && !isStale(lastDataAtMs, nowMs);
}

/** Applies a frame that has engine data. `newFaults` holds one event for each of `getNewReports`. */
export function applyFrame(
  tracker: FaultTracker,
  frame: Frame,
  newFaults: FaultEvent[],
): FaultUpdate {
  const nowMs = frame.receivedAtMs;
  const reports = getReportsByCode(frame);
  const isContinuous = isDataContinuous(tracker, nowMs);
  const faultsByCode = new Map(tracker.faultsByCode);
  const update = createUpdate({ faultsByCode, lastDataAtMs: nowMs });

  for (const [codeKey, tracked] of tracker.faultsByCode) {
    const report = reports.get(codeKey);
    if (report) {
      const fault = applyReport(tracked.fault, report, nowMs);
      let { knownCounts } = tracked;
      if (!knownCounts.includes(fault.occurrences)) {
        knownCounts = [...knownCounts, fault.occurrences];
        update.hasCountChange = true;
      }
      faultsByCode.set(codeKey, { fault, absentSinceMs: nowMs, knownCounts });
      update.changedFaults.push(fault);
      if (isRepeatAlertDue(tracked.fault, nowMs)) update.repeatFaults.push(fault);
    } else if (!isContinuous) {
      faultsByCode.set(codeKey, { ...tracked, absentSinceMs: nowMs });
    } else if (nowMs - tracked.absentSinceMs >= CLEAR_AFTER_MS) {
      faultsByCode.delete(codeKey);
      update.changedFaults.push(clearFault(tracked.fault, nowMs));
      update.hasStateChange = true;
    }
  }

  for (const newFault of newFaults) {
    const codeKey = formatCodeKey(newFault);
    // A push-only fault has alerted already, and a screen may be open at its id.
    const pushOnlyFault = faultsByCode.get(codeKey)?.fault;
    const fault = pushOnlyFault
      ? { ...newFault, id: pushOnlyFault.id, severity: pushOnlyFault.severity }
      : newFault;
    faultsByCode.set(codeKey, trackFault(fault, nowMs));
    update.changedFaults.push(fault);
    update.hasStateChange = true;
    if (!pushOnlyFault) update.raisedFaults.push(fault);
  }
  return update;
}
