import { formatMessage } from '@/i18n';
import type { Formatters } from '@/lib/formatters';

import type { Trip } from './trip';

/** `7:31 AM – 1:36 PM` */
export function formatTripTimes({ startedAt, endedAt }: Trip, { formatTime }: Formatters): string {
  const start = formatTime(startedAt);
  return endedAt === null
    ? start
    : formatMessage('trips.timeRange', { start, end: formatTime(endedAt) });
}
