import type { MetricName } from '@cabsight/contract';

import { formatMessage } from '@/i18n';
import type { Formatters } from '@/lib/formatters';
import { joinPhrases } from '@/lib/joinPhrases';

import type { Gauge } from './dashboardSampling';
import { getMetricLabel, getWarningLabel } from './metricLabels';

interface GaugeDescription {
  value: string;
  unit: string;
  caption: string;
  accessibilityLabel: string;
  isStale?: boolean;
  warning?: { tone: 'warning' | 'danger'; label: string };
}

/** Returns a tile's text. A live value's spoken label omits the time, which changes each second. */
export function describeGauge(
  metric: MetricName,
  gauge: Gauge | null,
  formatters: Formatters,
): GaugeDescription {
  const { value, unit, spokenText } = formatters.formatMetric(metric, gauge?.sample.value ?? null);
  const phrase = joinPhrases([getMetricLabel(metric), spokenText]);
  if (!gauge) {
    return {
      value,
      unit,
      caption: formatMessage('common.noData'),
      accessibilityLabel: phrase,
      isStale: true,
    };
  }

  if (gauge.isStale) {
    const time = formatters.formatTime(gauge.sample.timestampMs);
    return {
      value,
      unit,
      caption: formatMessage('dashboard.stale.caption', { time }),
      accessibilityLabel: joinPhrases([phrase, formatMessage('dashboard.stale.spoken', { time })]),
      isStale: true,
    };
  }

  const warning = gauge.warning
    ? { tone: gauge.warning.severity, label: getWarningLabel(gauge.warning) }
    : undefined;
  return {
    value,
    unit,
    caption: formatters.formatTimeWithSeconds(gauge.sample.timestampMs),
    accessibilityLabel: joinPhrases([phrase, warning?.label]),
    warning,
  };
}
