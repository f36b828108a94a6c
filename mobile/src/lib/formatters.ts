import { lruMemoize } from '@reduxjs/toolkit';

import { formatMessage } from '@/i18n';
import type { LocaleSettings } from '@/services/device/DeviceService';

import { createDateFormatters, type DateFormatters } from './formatDates';
import { createQuantityFormatters, type QuantityFormatters } from './formatQuantities';
import type { Position } from './position';

export interface Formatters extends DateFormatters, QuantityFormatters {
  /** `45s`, `27m` or `6h 05m` */
  formatDuration: (durationSec: number) => string;
  /** `41.25652, -95.93451`, with a decimal point in every locale, as maps apps expect. */
  formatCoordinates: (position: Position) => string;
}

function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3_600);
  const minutes = Math.floor(durationSec / 60) % 60;
  if (hours > 0) {
    return formatMessage('common.duration.hoursAndMinutes', {
      hours,
      minutes: String(minutes).padStart(2, '0'),
    });
  }
  if (minutes > 0) return formatMessage('common.duration.minutes', { minutes });
  return formatMessage('common.duration.seconds', { seconds: Math.floor(durationSec) });
}

function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Caches the formatters of the latest `locale` object, because Hermes is slow to create them. */
export const getFormatters = lruMemoize((locale: LocaleSettings): Formatters => ({
  ...createDateFormatters(locale),
  ...createQuantityFormatters(locale),
  formatDuration,
  formatCoordinates,
}));
