import type { MetricName } from '@cabsight/contract';
import type { Action } from '@reduxjs/toolkit';
import { call, put, select, take, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { TruckContext } from '@/app/sagaContext';
import { waitForDuration } from '@/features/clock/clockSaga';
import { appForegrounded, selectIsForeground } from '@/features/device/deviceSlice';
import { logError } from '@/lib/logError';
import { matchTypes } from '@/lib/matchTypes';
import { HOUR_MS } from '@/lib/time';

import { metricHistoryClosed, metricHistoryOpened, metricHistoryRead } from './metricHistorySlice';
import { getMetricSeries } from './metricSeriesRepository';
import { READING_INTERVAL_MS } from './readingRepository';

function* readLastHour({ database, truck }: TruckContext, metric: MetricName): SagaGenerator<void> {
  const toMs = Date.now();
  try {
    const data = yield* call(getMetricSeries, database, {
      truckId: truck.id,
      metric,
      fromMs: toMs - HOUR_MS,
      toMs,
    });
    yield* put(metricHistoryRead({ status: 'ready', data }));
  } catch (error) {
    logError(`Reading the history of ${metric} failed`, error);
    yield* put(metricHistoryRead({ status: 'error' }));
  }
}

function* refreshOpenChart(context: TruckContext, action: Action): SagaGenerator<void> {
  if (!metricHistoryOpened.match(action)) return;
  while (true) {
    yield* readLastHour(context, action.payload);
    yield* waitForDuration(READING_INTERVAL_MS);
    if (!(yield* select(selectIsForeground))) yield* take(appForegrounded.type);
  }
}

/** Keeps the open chart current. Closing it, or opening another, cancels the refresh. */
export function* watchMetricHistory(context: TruckContext): SagaGenerator<void> {
  yield* takeLatest(
    matchTypes([metricHistoryOpened.type, metricHistoryClosed.type]),
    refreshOpenChart,
    context,
  );
}
