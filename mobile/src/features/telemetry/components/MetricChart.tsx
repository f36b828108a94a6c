import type { MetricName } from '@cabsight/contract';
import type { ReactElement } from 'react';

import { LineChart, Text } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';

import { getMetricLabel } from '../metricLabels';
import type { MetricSeries } from '../metricSeriesRepository';

/** Stored values that the axis always includes, so that a small change does not fill the chart. */
const AXIS_VALUES: Partial<Record<MetricName, number[]>> = {
  speedKph: [0],
  rpm: [0],
  fuelPct: [0, 100],
  defPct: [0, 100],
  engineLoadPct: [0, 100],
  coolantC: [60, 100],
  oilTempC: [60, 120],
  intakeC: [20, 60],
  oilKpa: [0],
  boostKpa: [0],
  airBrakeKpa: [0],
};

interface MetricChartProps {
  series: MetricSeries;
  height?: number;
}

export function MetricChart({ series, height = 112 }: MetricChartProps): ReactElement {
  const { convertMetric, formatInteger, formatMetric, formatTime } = useFormatters();
  const { metric, extremes } = series;
  if (!extremes) return <Text color="textSecondary">{formatMessage('dashboard.chart.empty')}</Text>;

  const axisValues = [extremes.lowest, extremes.highest, ...(AXIS_VALUES[metric] ?? [])];
  const start = formatTime(series.fromMs);
  const end = formatTime(series.toMs);
  return (
    <LineChart
      values={series.values.map((value) => (value === null ? null : convertMetric(metric, value)))}
      axisValues={axisValues.map((value) => convertMetric(metric, value))}
      formatAxisValue={formatInteger}
      startLabel={start}
      endLabel={end}
      height={height}
      accessibilityLabel={formatMessage('dashboard.chart.summary', {
        label: getMetricLabel(metric),
        start,
        end,
        lowest: formatMetric(metric, extremes.lowest).value,
        highest: formatMetric(metric, extremes.highest).spokenText,
      })}
    />
  );
}
