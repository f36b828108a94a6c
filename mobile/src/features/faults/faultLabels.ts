import { translate } from '@/i18n';

import { describeController } from './descriptions/describeController';
import type { FaultCode, FaultEvent } from './faultEvent';

export function formatFaultCode({ spn, fmi }: FaultCode): string {
  return translate('faults.code', { spn, fmi });
}

/** `Critical · Active`. The phone cannot know whether another truck's fault is still active. */
export function formatFaultStatus(fault: FaultEvent, assignedTruckId: string | undefined): string {
  const isStateKnown = fault.state === 'cleared' || fault.truckId === assignedTruckId;
  return translate('faults.status', {
    severity: translate(`faults.severities.${fault.severity}.label`),
    state: translate(`faults.states.${isStateKnown ? fault.state : 'otherTruck'}`),
  });
}

export function formatReporter({ isPushOnly, sourceAddress }: FaultEvent): string {
  return isPushOnly ? translate('faults.detail.fleet') : describeController(sourceAddress);
}
