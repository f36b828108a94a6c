import type { MetricName } from '@cabsight/contract';

/** The metric that each SPN measures, or that shows its effect. */
const METRICS_BY_SPN: Record<number, MetricName> = {
  46: 'airBrakeKpa',
  92: 'engineLoadPct',
  96: 'fuelPct',
  98: 'oilKpa',
  100: 'oilKpa',
  102: 'boostKpa',
  105: 'intakeC',
  110: 'coolantC',
  111: 'coolantC',
  117: 'airBrakeKpa',
  118: 'airBrakeKpa',
  175: 'oilTempC',
  641: 'boostKpa',
  1087: 'airBrakeKpa',
  1088: 'airBrakeKpa',
  1761: 'defPct',
};

/** Returns the three metrics that say the most about a fault on `spn`. */
export function getRelevantMetrics(spn: number): MetricName[] {
  const ownMetric = METRICS_BY_SPN[spn] ?? 'speedKph';
  return [ownMetric, 'rpm', ownMetric === 'coolantC' ? 'engineLoadPct' : 'coolantC'];
}
