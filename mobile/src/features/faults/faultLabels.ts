import { formatMessage } from '@/i18n';

import { describeController } from './descriptions/describeController';
import type { Severity } from './descriptions/faultDescription';
import type { FaultCode, FaultEvent } from './faultEvent';

export function formatFaultCode({ spn, fmi }: FaultCode): string {
  return formatMessage('faults.code', { spn, fmi });
}

export function formatSeverity(severity: Severity): string {
  return formatMessage(`faults.severities.${severity}.label`);
}

/** `Critical · Active`. The phone cannot know whether another truck's fault is still active. */
export function formatFaultStatus(fault: FaultEvent, assignedTruckId: string | undefined): string {
  const isStateKnown = fault.state === 'cleared' || fault.truckId === assignedTruckId;
  return formatMessage('faults.status', {
    severity: formatSeverity(fault.severity),
    state: formatMessage(`faults.states.${isStateKnown ? fault.state : 'otherTruck'}`),
  });
}

export function formatReporter({ isPushOnly, sourceAddress }: FaultEvent): string {
  return isPushOnly ? formatMessage('faults.detail.fleet') : describeController(sourceAddress);
}
