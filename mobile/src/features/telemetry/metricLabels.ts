import type { MetricName } from '@cabsight/contract';

import { formatMessage } from '@/i18n';

import type { Threshold } from './thresholds';

/** Returns a name that needs no section title, such as "Oil pressure". */
export function getMetricLabel(metric: MetricName): string {
  return formatMessage(`dashboard.metrics.${metric}.label`);
}

/** Returns a word such as "Low". */
export function getWarningLabel({ direction, severity }: Threshold): string {
  return formatMessage(`dashboard.warnings.${direction}.${severity}`);
}
