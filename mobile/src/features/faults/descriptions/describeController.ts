import { i18n, formatMessage } from '@/i18n';

/** Names the controller at a J1939 source address in the driver's words. */
export function describeController(sourceAddress: number): string {
  return i18n.t(`faultCodes.controllers.${sourceAddress}`, {
    defaultValue: formatMessage('faultCodes.otherController', { sourceAddress }),
  });
}
