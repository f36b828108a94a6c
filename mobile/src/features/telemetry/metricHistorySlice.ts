import type { MetricName } from '@cabsight/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { truckReleased } from '@/features/assignment/assignmentSlice';
import type { Loadable } from '@/lib/loadable';

import type { MetricSeries } from './metricSeriesRepository';

interface MetricHistoryState {
  /** The metric whose chart is open. */
  metric: MetricName | null;
  series: Loadable<MetricSeries>;
}

const initialState: MetricHistoryState = { metric: null, series: { status: 'loading' } };

export const metricHistorySlice = createSlice({
  name: 'metricHistory',
  initialState,
  reducers: {
    metricHistoryOpened: (_state, action: PayloadAction<MetricName>): MetricHistoryState => ({
      ...initialState,
      metric: action.payload,
    }),
    metricHistoryClosed: (): MetricHistoryState => initialState,
    metricHistoryRead(state, action: PayloadAction<Loadable<MetricSeries>>) {
      state.series = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(truckReleased, () => initialState);
  },
  selectors: {
    selectMetricHistory: (state) => state,
  },
});

export const { metricHistoryOpened, metricHistoryClosed, metricHistoryRead } =
  metricHistorySlice.actions;

export const { selectMetricHistory } = metricHistorySlice.selectors;
