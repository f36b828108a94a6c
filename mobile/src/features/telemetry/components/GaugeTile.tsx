import type { MetricName } from '@cabsight/contract';
import type { ReactElement } from 'react';

import { ValueTile, type TileSize } from '@/components/ui';
import { useAppDispatch, useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { describeGauge } from '../describeGauge';
import { metricHistoryOpened } from '../metricHistorySlice';
import { selectGauge } from '../telemetrySlice';

const METRICS_WITH_LEVEL_BAR: MetricName[] = ['fuelPct', 'defPct', 'engineLoadPct'];

interface GaugeTileProps {
  metric: MetricName;
  size: TileSize;
}

export function GaugeTile({ metric, size }: GaugeTileProps): ReactElement {
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const gauge = useVisibleSelector((state) => selectGauge(state, metric));

  return (
    <ValueTile
      {...describeGauge(metric, gauge, formatters)}
      label={formatMessage(`dashboard.metrics.${metric}.shortLabel`)}
      size={size}
      levelPct={METRICS_WITH_LEVEL_BAR.includes(metric) ? (gauge?.sample.value ?? 0) : undefined}
      accessibilityHint={formatMessage('dashboard.history.hint')}
      onPress={() => dispatch(metricHistoryOpened(metric))}
    />
  );
}
