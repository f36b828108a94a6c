import { NodeSqlDriver } from '@dev/node/NodeSqlDriver';
import { Database } from '../Database';

const INSERT_NOTE = "INSERT INTO notes VALUES ('first')";
const SELECT_NOTES = 'SELECT text FROM notes';

const driver = new NodeSqlDriver();

afterEach(() => driver.closeFiles());

async function openConnection() {
  const connection = await driver.openConnection('test.db');
  await connection.runScript('CREATE TABLE notes (text TEXT)');
  return connection;
}

async function insertThenThrow(transaction) {
  await transaction.runStatement(INSERT_NOTE);
  throw new Error('work failed');
}

it('commits a transaction', async () => {
  const database = new Database(openConnection);

  await database.runTransaction((transaction) => transaction.runStatement(INSERT_NOTE));
  driver.killConnections();

  expect(driver.files.get('test.db').prepare(SELECT_NOTES).all()).toEqual([{ text: 'first' }]);
});

it('rolls back a transaction whose work throws', async () => {
  const database = new Database(openConnection);

  await expect(database.runTransaction(insertThenThrow)).rejects.toThrow('work failed');

  expect(await database.getRows(SELECT_NOTES)).toEqual([]);
});

it("keeps a query out of another caller's transaction", async () => {
  const database = new Database(openConnection);
  let pendingRows;

  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.runStatement(INSERT_NOTE);
    pendingRows = database.getRows(SELECT_NOTES);
    await insertThenThrow(transaction);
  });
  await expect(transactionResult).rejects.toThrow('work failed');

  expect(await pendingRows).toEqual([]);
});

it("keeps a write out of another caller's rollback", async () => {
  const database = new Database(openConnection);

  await Promise.allSettled([
    database.runTransaction(insertThenThrow),
    database.runTransaction((transaction) => transaction.runStatement(INSERT_NOTE)),
  ]);

  expect(await database.getRows(SELECT_NOTES)).toEqual([{ text: 'first' }]);
});

it('rejects with the original error if SQLite has already rolled back', async () => {
  const database = new Database(openConnection);
  await database.getRows('PRAGMA max_page_count = 1');

  const result = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO notes VALUES (?)', ['x'.repeat(10_000)]),
  );

  await expect(result).rejects.toThrow('database or disk is full');
});

it('opens the file once for concurrent first calls', async () => {
  const open = jest.fn(openConnection);
  const database = new Database(open);

  await Promise.all([database.getRows(SELECT_NOTES), database.getRows(SELECT_NOTES)]);

  expect(open).toHaveBeenCalledTimes(1);
});

it('retries an open that failed', async () => {
  const database = new Database(jest.fn(openConnection).mockRejectedValueOnce(new Error('locked')));
  await expect(database.getRows(SELECT_NOTES)).rejects.toThrow('locked');

  expect(await database.getRows(SELECT_NOTES)).toEqual([]);
});

it('finishes a waiting transaction before it closes', async () => {
  const database = new Database(openConnection);
  const result = database.runTransaction((transaction) => transaction.runStatement(INSERT_NOTE));

  await database.close();

  expect(await result).toBe(1);
});

it('does not open the file after close', async () => {
  const database = new Database(openConnection);

  await database.close();

  await expect(database.getRows(SELECT_NOTES)).rejects.toThrow('The database is closed');
});
