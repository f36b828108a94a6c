import { tripStartRequested } from '@/features/trips/tripsSlice';
import { DAY_MS } from '@/lib/time';

import { insertFault, insertPoints, insertTrip } from '@tests/sync/storedRecords';
import { startWithReadings } from './SyncTestApp';

/** Returns the statements about the queue and pruning that a session prepares. */
async function collectStatements() {
  const { app, readingIds } = await startWithReadings(3);
  const file = app.sqliteFile;
  insertFault(file);
  insertPoints(file, insertTrip(file), 2);
  insertTrip(file, { endedAt: Date.now() - 31 * DAY_MS, synced: 1 });
  app.answerUploads({ rejectedIds: [readingIds[0]], unansweredIds: [readingIds[1]] });
  const prepare = jest.spyOn(file, 'prepare');

  await app.restart();
  await app.dispatch(tripStartRequested());
  await app.syncNow();
  await app.advanceTime(1_000);

  const statements = prepare.mock.calls.map(([sql]) => sql);
  return { file, statements: statements.filter((sql) => /sync_|DELETE/.test(sql)) };
}

function explainStatement(file, sql) {
  const parameters = [...sql.matchAll(/\?/g)].map(() => 1);
  return file
    .prepare(`EXPLAIN QUERY PLAN ${sql}`)
    .all(parameters)
    .map((step) => step.detail);
}

it('scans no table that grows', async () => {
  const { file, statements } = await collectStatements();

  const steps = statements.flatMap((sql) => explainStatement(file, sql));

  const scannedTables = new Set(steps.map((step) => /^SCAN (\w+)/.exec(step)?.[1]).filter(Boolean));
  expect([...scannedTables].sort()).toEqual(['json_each', 'sync_queue_counts']);
});
