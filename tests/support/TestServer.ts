import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { create as createAxiosClient } from 'axios';
import { Client } from 'pg';

import { createTemporaryDatabase, dropDatabase } from '../../dev/database/databaseAdmin';
import { createNodeHttpAdapter } from '../../dev/node/createNodeHttpAdapter';
import {
  DRIVER_WITH_TRUCK,
  DRIVER_WITHOUT_TRUCK,
  SEED_FLEET,
  SEED_PASSWORD,
  SEED_TRUCK,
} from '../../dev/seedData';
import { PROJECT_DIRECTORY, stopProcess, waitForOutput } from './childProcess';
import { writeCertificate } from './writeCertificate';

/** The production server entry as a child process, over TLS, on a seeded database of its own. */
export class TestServer {
  /** Changes at each `start`. `http` follows it. */
  url;
  environment;
  /** An `HttpConfig` that trusts only this server's certificate. */
  http;
  private directory;
  private child;

  async setUp() {
    const databaseUrl = await createTemporaryDatabase();
    this.directory = await mkdtemp(join(tmpdir(), 'cabsight-'));
    this.environment = {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      TLS_CERT_FILE: join(this.directory, 'certificate.pem'),
      TLS_KEY_FILE: join(this.directory, 'key.pem'),
    };
    await writeCertificate(this.environment.TLS_CERT_FILE, this.environment.TLS_KEY_FILE);

    await this.runAdminCommand('migrate');
    const { id, name } = SEED_FLEET;
    const { apiKey } = JSON.parse(
      await this.runAdminCommand('create-fleet', '--id', id, '--name', name),
    );
    await this.start();

    const sendRequest = createNodeHttpAdapter(
      await readFile(this.environment.TLS_CERT_FILE, 'utf8'),
    );
    this.http = {
      baseURL: this.url,
      adapter: (request) => sendRequest({ ...request, baseURL: this.url }),
    };
    await this.seedFleet(apiKey);
  }

  async tearDown() {
    if (!this.environment) return;
    await this.stop('SIGKILL');
    await dropDatabase(this.environment.DATABASE_URL);
    await rm(this.directory, { recursive: true });
  }

  async start() {
    this.child = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/src/server.ts'],
      this.getProcessOptions(),
    );
    const [, port] = await waitForOutput(this.child, /"port":(\d+).*"msg":"listening"/);
    this.url = `https://127.0.0.1:${port}`;
  }

  async stop(signal) {
    if (this.child) await stopProcess(this.child, signal);
  }

  async getRows(sql, values?) {
    const client = new Client(this.environment.DATABASE_URL);
    await client.connect();
    try {
      return (await client.query(sql, values)).rows;
    } finally {
      await client.end();
    }
  }

  private getProcessOptions() {
    return { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...this.environment } };
  }

  private async runAdminCommand(...commandArguments) {
    const nodeArguments = ['--import', 'tsx', 'server/src/admin.ts', ...commandArguments];
    const { stdout } = await promisify(execFile)(
      process.execPath,
      nodeArguments,
      this.getProcessOptions(),
    );
    return stdout;
  }

  private async seedFleet(apiKey) {
    const fleetApi = createAxiosClient({
      ...this.http,
      headers: { Authorization: `Bearer ${apiKey}` },
    });
    await fleetApi.put(`/fleet/trucks/${SEED_TRUCK.id}`, SEED_TRUCK);
    for (const { id, ...driver } of [DRIVER_WITH_TRUCK, DRIVER_WITHOUT_TRUCK]) {
      await fleetApi.put(`/fleet/drivers/${id}`, { ...driver, password: SEED_PASSWORD });
    }
    await fleetApi.put(`/fleet/drivers/${DRIVER_WITH_TRUCK.id}/assignment`, {
      truckId: SEED_TRUCK.id,
    });
  }
}

/** Returns a server that runs for all the tests of the calling file. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(() => server.setUp(), 120_000);
  afterAll(() => {
    jest.useRealTimers();
    return server.tearDown();
  });
  return server;
}
