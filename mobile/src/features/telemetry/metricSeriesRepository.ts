import type { MetricName } from '@cabsight/contract';

import type { Database } from '@/services/database/Database';

import { READING_INTERVAL_MS } from './readingRepository';

const MAX_BUCKET_COUNT = 150;
/** Two reading intervals, so that a late frame leaves no empty bucket. */
const MIN_BUCKET_MS = 2 * READING_INTERVAL_MS;

interface MetricSeriesQuery {
  truckId: string;
  metric: MetricName;
  fromMs: number;
  toMs: number;
}

export interface MetricSeries {
  metric: MetricName;
  fromMs: number;
  toMs: number;
  /** The mean of each equal part of the range, in stored units; null where it has no reading. */
  values: (number | null)[];
  /** The extremes of the readings, which the means hide. Null if the range has no reading. */
  extremes: { lowest: number; highest: number } | null;
}

interface BucketRow {
  bucketIndex: number;
  mean: number;
  lowest: number;
  highest: number;
}

/** Reads one metric from `fromMs` to `toMs`, inclusive, downsampled for a chart. */
export async function getMetricSeries(
  database: Database,
  { truckId, metric, fromMs, toMs }: MetricSeriesQuery,
): Promise<MetricSeries> {
  const rangeMs = toMs - fromMs + 1;
  const bucketCount = Math.max(1, Math.min(MAX_BUCKET_COUNT, Math.floor(rangeMs / MIN_BUCKET_MS)));

  // A column name cannot be a parameter. `metric` is one of the contract's names, never user input.
  const rows = await database.getRows<BucketRow>(
    `SELECT CAST((ts - ?) * ? / ? AS INTEGER) AS bucketIndex,
            AVG(${metric}) AS mean, MIN(${metric}) AS lowest, MAX(${metric}) AS highest
     FROM readings
     WHERE ts BETWEEN ? AND ? AND truckId = ? AND ${metric} IS NOT NULL
     GROUP BY bucketIndex`,
    [fromMs, bucketCount, rangeMs, fromMs, toMs, truckId],
  );

  const values = new Array<number | null>(bucketCount).fill(null);
  for (const { bucketIndex, mean } of rows) values[bucketIndex] = mean;

  const lowest = Math.min(...rows.map((row) => row.lowest));
  const highest = Math.max(...rows.map((row) => row.highest));
  return { metric, fromMs, toMs, values, extremes: rows.length > 0 ? { lowest, highest } : null };
}
