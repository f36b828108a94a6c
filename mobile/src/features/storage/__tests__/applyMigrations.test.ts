import { NodeSqlDriver } from '@dev/node/NodeSqlDriver';
import { applyMigrations } from '../applyMigrations';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";
const SECOND_MIGRATION = "INSERT INTO notes VALUES ('second');";
const FAILING_MIGRATION = "INSERT INTO notes VALUES ('partial'); DROP TABLE missing;";

const driver = new NodeSqlDriver();

afterEach(() => driver.closeFiles());

async function migrateFile(migrations) {
  const connection = await driver.openConnection('test.db');
  await applyMigrations(connection, migrations).finally(() => connection.close());
}

function getNotes() {
  return driver.files.get('test.db').prepare('SELECT text FROM notes').pluck().all();
}

it('applies every migration to a new file, in order', async () => {
  await migrateFile([FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(getNotes()).toEqual(['first', 'second']);
});

it('applies only the new migration after an update', async () => {
  await migrateFile([FIRST_MIGRATION]);

  await migrateFile([FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(getNotes()).toEqual(['first', 'second']);
});

it('leaves nothing of a migration that fails', async () => {
  await expect(migrateFile([FIRST_MIGRATION, FAILING_MIGRATION])).rejects.toThrow('no such table');

  await migrateFile([FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(getNotes()).toEqual(['first', 'second']);
});

it('refuses a file from a newer release', async () => {
  await migrateFile([FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateFile([FIRST_MIGRATION])).rejects.toThrow(
    'user_version must be at most 1, got 2',
  );
});
