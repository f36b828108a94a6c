import type { MetricName } from '@cabsight/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Sheet, Text } from '@/components/ui';
import { useAppDispatch, useAppSelector, useFormatters, useVisibleSelector } from '@/hooks';
import { SPACING } from '@/theme';

import { describeGauge } from '../describeGauge';
import {
  metricHistoryClosed,
  metricHistoryOpened,
  selectMetricHistory,
} from '../metricHistorySlice';
import { getMetricLabel } from '../metricLabels';
import { selectGauge } from '../telemetrySlice';
import { MetricHistory } from './MetricHistory';

/** The height of a loaded chart, so that the sheet does not jump when it arrives. */
const HISTORY_HEIGHT = 284;

function CurrentValue({ metric }: { metric: MetricName }): ReactElement | null {
  const formatters = useFormatters();
  const gauge = useVisibleSelector((state) => selectGauge(state, metric));
  if (!gauge) return null;

  const { value, unit, caption, accessibilityLabel, isStale, warning } = describeGauge(
    metric,
    gauge,
    formatters,
  );
  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.currentRow}>
      <View style={styles.quantity}>
        <Text isTabular variant="display" color={isStale ? 'textStale' : warning?.tone}>
          {value}
        </Text>
        <Text color="textSecondary">{unit}</Text>
      </View>
      {warning && <Badge {...warning} />}
      {isStale && <Badge tone="neutral" label={caption} />}
    </View>
  );
}

export function MetricHistorySheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { metric, series } = useAppSelector(selectMetricHistory);
  if (!metric) return null;

  return (
    <Sheet isVisible title={getMetricLabel(metric)} onClose={() => dispatch(metricHistoryClosed())}>
      <CurrentValue metric={metric} />
      <View style={styles.history}>
        <MetricHistory series={series} onRetry={() => dispatch(metricHistoryOpened(metric))} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  currentRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  history: { minHeight: HISTORY_HEIGHT, gap: SPACING.md },
});
