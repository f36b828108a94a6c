import { once } from 'node:events';
import http from 'node:http';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/databaseAdmin';
import { openDatabase } from '../database/database';
import { runAdmin, spawnServer } from './support/processes';
import { DATABASE_URL, silentLogger } from './support/testApp';

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const { child, exit } = spawnServer();
  const [listeningLine] = await once(child.stdout, 'data');
  const request = http.request(`http://127.0.0.1:${JSON.parse(listeningLine).port}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  await once(child.stdout, 'data');
  request.end(JSON.stringify({ fleetId: 'unknown', username: 'user1', password: 'wrong' }));

  const [response] = await once(request, 'response');
  expect(response.resume()).toMatchObject({ statusCode: 401, headers: { connection: 'close' } });
  expect((await exit).exitCode).toBe(0);
});

it('names an unreachable database in one line without its password', async () => {
  const url = new URL(DATABASE_URL);
  url.pathname = 'cabsight_absent';
  url.password = 'hunter2';

  const { exitCode, stderr } = await spawnServer({ DATABASE_URL: url.href }).exit;

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^PostgreSQL is unavailable at [^@]+\/cabsight_absent: .+\n$/);
  expect(stderr).not.toContain('hunter2');
});

it('names the directory of an unreachable Unix socket', async () => {
  const databaseUrl = 'postgres://cabsight@/cabsight?host=/cabsight-absent&port=5432';

  const { stderr } = await spawnServer({ DATABASE_URL: databaseUrl }).exit;

  expect(stderr).toContain('PostgreSQL is unavailable at /cabsight-absent:5432/cabsight');
});

describe('on an empty database', () => {
  const environment = { DATABASE_URL: '' };

  beforeEach(async () => {
    environment.DATABASE_URL = await createTemporaryDatabase();
  });

  afterEach(() => dropDatabase(environment.DATABASE_URL));

  it('refuses to start before the migrations', async () => {
    const { exitCode, stderr } = await spawnServer(environment).exit;

    expect(exitCode).toBe(1);
    expect(stderr).toContain('run the admin command "migrate"');
  });

  it('refuses to start after a migration of a newer version', async () => {
    await runAdmin(['migrate'], environment);
    const database = openDatabase(environment.DATABASE_URL, silentLogger);
    await database.query(
      `INSERT INTO schema_migrations (name, run_on) VALUES ('9999_newer', now())`,
    );
    await database.close();

    const { exitCode, stderr } = await spawnServer(environment).exit;

    expect(exitCode).toBe(1);
    expect(stderr).toContain('lacks migration 9999_newer');
  });

  it('applies a migration once when two hosts migrate at once', async () => {
    const results = await Promise.all([1, 2].map(() => runAdmin(['migrate'], environment)));

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(results.filter(({ stdout }) => stdout.includes('0001_accounts'))).toHaveLength(1);
  });
});
