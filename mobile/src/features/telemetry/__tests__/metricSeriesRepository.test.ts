import { READINGS_MIGRATION } from '@/features/storage/migrations/002-readings';
import { Database } from '@/services/database/Database';
import { NodeSqlDriver } from '@dev/node/NodeSqlDriver';

import { getMetricSeries } from '../metricSeriesRepository';

const FROM_MS = Date.parse('2026-05-02T10:00:00Z');

/** Stores `[offsetSec, speedKph, truckId?]` rows, and reads the first `durationSec` of truck-1. */
async function getSpeedSeries(rows, durationSec) {
  const driver = new NodeSqlDriver();
  const connection = await driver.openConnection('readings.db');
  await connection.runScript(READINGS_MIGRATION);
  for (const [offsetSec, speedKph, truckId = 'truck-1'] of rows) {
    await connection.runStatement(
      'INSERT INTO readings (id, truckId, ts, speedKph) VALUES (?, ?, ?, ?)',
      [`reading-${offsetSec}`, truckId, FROM_MS + offsetSec * 1_000, speedKph],
    );
  }
  const series = await getMetricSeries(new Database(async () => connection), {
    truckId: 'truck-1',
    metric: 'speedKph',
    fromMs: FROM_MS,
    toMs: FROM_MS + durationSec * 1_000,
  });
  driver.closeFiles();
  return series;
}

it('downsamples 11 hours to 150 values', async () => {
  const rows = Array.from({ length: 7_920 }, (_, index) => [index * 5, 90]);

  const { values } = await getSpeedSeries(rows, 39_600);

  expect(values).toEqual(Array(150).fill(90));
});

// prettier-ignore
it.each([
  ['averages the readings of a bucket', [[0, 40], [5, 60]], [50, null, null]],
  ['leaves a gap where no reading was stored', [[0, 40], [25, 60]], [40, null, 60]],
  ['leaves a gap where readings lack the metric', [[0, 0], [15, null]], [0, null, null]],
  ['includes both ends of the range', [[0, 40], [30, 60]], [40, null, 60]],
  ['ignores readings outside the range', [[-1, 40], [31, 60]], [null, null, null]],
  ['ignores another truck', [[0, 40, 'truck-2']], [null, null, null]],
])('%s', async (_title, rows, expected) => {
  const { values } = await getSpeedSeries(rows, 30);

  expect(values).toEqual(expected);
});

it('reports the extremes of the readings, not of the means', async () => {
  const { extremes } = await getSpeedSeries(
    [
      [0, 40],
      [5, 60],
    ],
    30,
  );

  expect(extremes).toEqual({ lowest: 40, highest: 60 });
});

it('has no extremes without readings', async () => {
  const { extremes } = await getSpeedSeries([], 30);

  expect(extremes).toBeNull();
});

it('reads a range of no duration as one value', async () => {
  const { values } = await getSpeedSeries([[0, 40]], 0);

  expect(values).toEqual([40]);
});
