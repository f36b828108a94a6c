import type { LocalNotification } from '@/services/notifications/NotificationService';

import { describeFault } from '../descriptions/describeFault';
import type { FaultCode } from '../faultEvent';
import type { FaultAlert } from '../rules/alertRules';
import { getAdvice } from '../rules/escalation';

const NOTIFICATION_ID_PATTERN = /^fault:(\d+):(\d+):(.+)$/;

/** The id names the pair, not the event, so a returning pair replaces its earlier notification. */
export function buildFaultNotification({ fault, channel }: FaultAlert): LocalNotification {
  const { title } = describeFault(fault.spn, fault.fmi);
  return {
    id: `fault:${fault.spn}:${fault.fmi}:${fault.truckId}`,
    channel,
    title,
    body: getAdvice(fault),
  };
}

/** Returns null for the id of any other kind of notification. */
export function parseFaultNotificationId(id: string): { truckId: string; code: FaultCode } | null {
  const [, spn, fmi, truckId] = NOTIFICATION_ID_PATTERN.exec(id) ?? [];
  return truckId ? { truckId, code: { spn: Number(spn), fmi: Number(fmi) } } : null;
}
