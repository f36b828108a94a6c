import { formatMessage } from '@/i18n';

import { describeFault } from '../descriptions/describeFault';
import type { FaultEvent } from '../faultEvent';

/** True if a push message made `fault` critical although the table rates its pair lower. */
export function isEscalated(fault: FaultEvent): boolean {
  return (
    fault.severity === 'critical' && describeFault(fault.spn, fault.fmi).severity !== 'critical'
  );
}

/** The table's advice for an escalated fault may say to keep driving, so it is replaced. */
export function getAdvice(fault: FaultEvent): string {
  if (isEscalated(fault)) return formatMessage('faults.escalatedAdvice');
  return describeFault(fault.spn, fault.fmi).advice;
}
