import type { MetricName } from '@cabsight/contract';

import { translate } from '@/i18n';

/** Returns a name that needs no section title, such as "Oil pressure". */
export function getMetricLabel(metric: MetricName): string {
  return translate(`dashboard.metrics.${metric}.label`);
}
