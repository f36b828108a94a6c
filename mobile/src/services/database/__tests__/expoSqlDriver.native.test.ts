import { applyMigrations } from '@/features/storage/applyMigrations';
import { MIGRATIONS } from '@/features/storage/migrations';

import { expoSqlDriver } from '../expoSqlDriver';

jest.mock('expo', () => ({
  requireNativeModule: () => jest.requireActual('./fakeSqliteModule').fakeSqliteModule,
}));

let connection;

beforeEach(async () => {
  connection = await expoSqlDriver.openConnection('test.db');
  await connection.runScript(`
    CREATE TABLE samples (name TEXT, ts INTEGER, value REAL) STRICT;
    INSERT INTO samples VALUES ('rpm', 1, 600), ('rpm', 2, 1450);
  `);
});

afterEach(() => connection.close());

it('returns every row as an object', async () => {
  const rows = await connection.getRows('SELECT ts, value FROM samples');

  expect(rows).toEqual([
    { ts: 1, value: 600 },
    { ts: 2, value: 1450 },
  ]);
});

it('returns no rows for a query without a match', async () => {
  expect(await connection.getRows('SELECT * FROM samples WHERE ts = ?', [3])).toEqual([]);
});

it.each([
  ['text with quotes', 'name', 'O\'Neil "Ñ"'],
  ['a timestamp beyond 32 bits', 'ts', 1_777_716_000_123],
  ['a fraction', 'value', 412_305.4],
  ['null', 'value', null],
])('stores %s unchanged', async (_name, column, value) => {
  await connection.runStatement(`UPDATE samples SET ${column} = ?`, [value]);

  const [row] = await connection.getRows('SELECT * FROM samples');

  expect(row[column]).toBe(value);
});

it('runs a repeated query with its new parameters', async () => {
  const sql = 'SELECT value FROM samples WHERE ts = ?';
  await connection.getRows(sql, [1]);

  expect(await connection.getRows(sql, [2])).toEqual([{ value: 1450 }]);
});

it('resolves to the number of changed rows', async () => {
  expect(await connection.runStatement('DELETE FROM samples')).toBe(2);
});

it('reports an open transaction', async () => {
  await connection.runScript('BEGIN');

  expect(await connection.isInTransaction()).toBe(true);
});

it('does not inherit the transaction of an earlier connection', async () => {
  await connection.runScript('BEGIN');

  const secondConnection = await expoSqlDriver.openConnection('test.db');

  expect(await secondConnection.isInTransaction()).toBe(false);
});

it('rejects a query after close', async () => {
  await connection.close();

  await expect(connection.getRows('SELECT 1')).rejects.toMatchObject({
    message: 'The database connection is not open',
  });
});

it("runs the app's migrations", async () => {
  await applyMigrations(connection, MIGRATIONS);

  expect(await connection.getRows('SELECT itemCount FROM sync_queue_counts')).toEqual([
    { itemCount: 0 },
  ]);
});
