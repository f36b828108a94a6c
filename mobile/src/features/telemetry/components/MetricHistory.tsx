import type { ReactElement } from 'react';

import {
  EmptyView,
  ErrorView,
  LoadingView,
  SectionTitle,
  TileRow,
  ValueTile,
} from '@/components/ui';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import type { Loadable } from '@/lib/loadable';

import type { MetricSeries } from '../metricSeriesRepository';
import { MetricChart } from './MetricChart';

interface MetricHistoryProps {
  series: Loadable<MetricSeries>;
  onRetry: () => void;
}

export function MetricHistory({ series, onRetry }: MetricHistoryProps): ReactElement {
  const { formatMetric } = useFormatters();
  if (series.status === 'loading') return <LoadingView />;
  if (series.status === 'error')
    return <ErrorView title={formatMessage('dashboard.history.error')} onRetry={onRetry} />;

  const { metric, extremes } = series.data;
  if (!extremes) {
    return (
      <EmptyView
        icon="analytics-outline"
        title={formatMessage('dashboard.history.emptyTitle')}
        message={formatMessage('dashboard.history.emptyMessage')}
      />
    );
  }

  const lowest = formatMetric(metric, extremes.lowest);
  const highest = formatMetric(metric, extremes.highest);
  return (
    <>
      <SectionTitle title={formatMessage('dashboard.history.title')} />
      <MetricChart series={series.data} height={160} />
      <TileRow minTileWidth={132}>
        <ValueTile
          label={formatMessage('dashboard.history.lowest')}
          value={lowest.value}
          unit={lowest.unit}
        />
        <ValueTile
          label={formatMessage('dashboard.history.highest')}
          value={highest.value}
          unit={highest.unit}
        />
      </TileRow>
    </>
  );
}
