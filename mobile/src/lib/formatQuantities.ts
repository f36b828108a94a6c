import type { MetricName } from '@cabsight/contract';

import { formatMessage } from '@/i18n';
import type { LocaleSettings } from '@/services/device/DeviceService';

import { getDisplayUnit } from './units';

const MISSING_VALUE = '—';
const METRICS_WITH_TENTHS: MetricName[] = ['odometerKm', 'engineHours'];

export interface FormattedQuantity {
  /** `51` */
  value: string;
  /** `mph` */
  unit: string;
  /** `51 mph` */
  text: string;
  /** `51 miles per hour` */
  spokenText: string;
}

export interface QuantityFormatters {
  formatInteger: (value: number) => string;
  /** Converts a stored value to the display unit. */
  convertMetric: (metric: MetricName, storedValue: number) => number;
  formatMetric: (metric: MetricName, storedValue: number | null) => FormattedQuantity;
  formatDistance: (distanceKm: number | null) => FormattedQuantity;
  formatSpeed: (speedKph: number | null) => FormattedQuantity;
}

export function createQuantityFormatters({
  languageTag,
  regionCode,
}: LocaleSettings): QuantityFormatters {
  const integerFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 });
  const tenthsFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatInteger(value: number): string {
    // Adding 0 turns -0 into 0, so -0.2 °C is not shown as "-0".
    return integerFormat.format(Math.round(value) + 0);
  }

  function formatMetric(metric: MetricName, storedValue: number | null): FormattedQuantity {
    const { name, convertValue } = getDisplayUnit(metric, regionCode);
    const unit = formatMessage(`common.units.${name}.symbol`);
    if (storedValue === null) {
      return {
        value: MISSING_VALUE,
        unit,
        text: MISSING_VALUE,
        spokenText: formatMessage('common.noData'),
      };
    }

    const displayValue = convertValue(storedValue);
    const value = METRICS_WITH_TENTHS.includes(metric)
      ? tenthsFormat.format(displayValue)
      : formatInteger(displayValue);
    return {
      value,
      unit,
      text: name === 'percent' ? `${value}${unit}` : `${value} ${unit}`,
      spokenText: `${value} ${formatMessage(`common.units.${name}.spoken`)}`,
    };
  }

  return {
    formatInteger,
    convertMetric: (metric, storedValue) =>
      getDisplayUnit(metric, regionCode).convertValue(storedValue),
    formatMetric,
    formatDistance: (distanceKm) => formatMetric('odometerKm', distanceKm),
    formatSpeed: (speedKph) => formatMetric('speedKph', speedKph),
  };
}
