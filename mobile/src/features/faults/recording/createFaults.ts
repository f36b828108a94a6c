import { select, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import type { TroubleCode } from '@/features/link/frames/frame';
import { selectCurrentPosition } from '@/features/location/locationSlice';
import { getCurrentMetrics } from '@/features/telemetry/samples';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';

import { describeFault } from '../descriptions/describeFault';
import type { FaultCode, FaultEvent, FreezeFrame } from '../faultEvent';

/** J1939's address for a sender that has none. A push message names no controller. */
const NULL_SOURCE_ADDRESS = 254;

function createFault(
  { services, truck }: TruckContext,
  { spn, fmi, sourceAddress, occurrenceCount }: TroubleCode,
  nowMs: number,
): FaultEvent {
  return {
    id: services.crypto.createUuid(),
    truckId: truck.id,
    spn,
    fmi,
    sourceAddress,
    state: 'active',
    firstSeen: nowMs,
    lastSeen: nowMs,
    clearedAt: null,
    occurrences: Math.max(occurrenceCount ?? 1, 1),
    freezeFrame: null,
    severity: describeFault(spn, fmi).severity,
    isPushOnly: false,
  };
}

/** Creates a FaultEvent for each report, with the truck's readings and position at `nowMs`. */
export function* createReportedFaults(
  context: TruckContext,
  reports: TroubleCode[],
  nowMs: number,
): SagaGenerator<FaultEvent[]> {
  if (reports.length === 0) return [];

  const samples = yield* select(selectLatestSamples);
  const position = yield* select(selectCurrentPosition, nowMs);
  const freezeFrame: FreezeFrame = {
    unitNumber: context.truck.unitNumber,
    vin: context.truck.vin,
    metrics: getCurrentMetrics(samples, nowMs),
    position,
  };
  return reports.map((report) => ({ ...createFault(context, report, nowMs), freezeFrame }));
}

/** The backend pushes only critical faults, so its rating takes precedence over the table's. */
export function createPushedFault(
  context: TruckContext,
  { spn, fmi }: FaultCode,
  nowMs: number,
): FaultEvent {
  const report = { spn, fmi, sourceAddress: NULL_SOURCE_ADDRESS, occurrenceCount: null };
  return { ...createFault(context, report, nowMs), severity: 'critical', isPushOnly: true };
}
