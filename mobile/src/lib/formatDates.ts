import { tz } from '@date-fns/tz';
import { lruMemoize } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import { formatMessage } from '@/i18n';
import type { LocaleSettings } from '@/services/device/DeviceService';

/** The Dashboard's tiles share a few timestamps, and formatting one takes four Intl calls. */
const CACHED_TIME_COUNT = 4;

export interface DateFormatters {
  /** `1:05 PM` or `13:05` */
  formatTime: (timestampMs: number) => string;
  /** `1:05:09` or `13:05:09`. It is for a time within the last minutes, so it has no AM or PM. */
  formatTimeWithSeconds: (timestampMs: number) => string;
  /** `Sat, May 2` in the US, `Sat 2 May` elsewhere. */
  formatDay: (timestampMs: number) => string;
  /** `Today`, `Yesterday`, or as `formatDay`. */
  formatRelativeDay: (timestampMs: number, nowMs?: number) => string;
  /** `Today, 10:12 AM` */
  formatDayAndTime: (timestampMs: number, nowMs?: number) => string;
  getStartOfDayMs: (timestampMs: number) => number;
}

/**
 * The time zone is explicit because Hermes keeps the old one after the phone changes zone. The
 * patterns are explicit because its Intl.DateTimeFormat chooses the hour cycle differently on iOS.
 */
export function createDateFormatters({
  regionCode,
  uses24HourClock,
  timeZone,
}: LocaleSettings): DateFormatters {
  const options = { in: tz(timeZone) };
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
  const timeWithSecondsPattern = uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss';
  const dayPattern = regionCode === 'US' ? 'EEE, MMM d' : 'EEE d MMM';

  function formatTime(timestampMs: number): string {
    return format(timestampMs, timePattern, options);
  }

  function formatTimeWithSeconds(timestampMs: number): string {
    return format(timestampMs, timeWithSecondsPattern, options);
  }

  function formatDay(timestampMs: number): string {
    return format(timestampMs, dayPattern, options);
  }

  function formatRelativeDay(timestampMs: number, nowMs: number = Date.now()): string {
    const ageInDays = differenceInCalendarDays(nowMs, timestampMs, options);
    if (ageInDays === 0) return formatMessage('common.today');
    if (ageInDays === 1) return formatMessage('common.yesterday');
    return formatDay(timestampMs);
  }

  return {
    formatTime,
    formatTimeWithSeconds: lruMemoize(formatTimeWithSeconds, { maxSize: CACHED_TIME_COUNT }),
    formatDay,
    formatRelativeDay,
    formatDayAndTime: (timestampMs, nowMs) =>
      formatMessage('common.dayAndTime', {
        day: formatRelativeDay(timestampMs, nowMs),
        time: formatTime(timestampMs),
      }),
    getStartOfDayMs: (timestampMs) => startOfDay(timestampMs, options).getTime(),
  };
}
