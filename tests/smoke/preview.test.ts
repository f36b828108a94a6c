import { spawn } from 'node:child_process';

import { createTemporaryDatabase, dropDatabase } from '@dev/database/databaseAdmin';
import { launchChromium } from '@dev/node/launchChromium';
import { PROJECT_DIRECTORY, stopProcess, waitForOutput } from '@tests/support/childProcess';

/** Allows for Metro's first bundle, with an empty cache, while other tests use every core. */
const BUNDLE_TIMEOUT_MS = 480_000;
const STEP_TIMEOUT_MS = 60_000;

jest.setTimeout(600_000);

let databaseUrl;
let devCommand;
let browser;
let previewUrl;

beforeAll(async () => {
  browser = await launchChromium();
  databaseUrl = await createTemporaryDatabase();
  devCommand = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
      DATABASE_URL: databaseUrl,
      PREVIEW_PORT: '0',
      PHONE_PORT: '0',
      API_PORT: '0',
    },
  });
  [, previewUrl] = await waitForOutput(devCommand, /Browser preview +(\S+)\n/);
});

afterAll(async () => {
  await browser?.close();
  if (devCommand) await stopProcess(devCommand, 'SIGINT');
  if (databaseUrl) await dropDatabase(databaseUrl);
});

it('carries a fault from the simulator through SQLite to the server', async () => {
  const page = await browser.newPage({ viewport: { width: 1_280, height: 900 } });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const app = page.getByRole('main');
  const simulator = page.getByRole('complementary');
  const consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
  });

  await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS });
  await app.getByLabel('Fleet ID').fill('northstar');
  await app.getByLabel('Username').fill('driver1');
  await app.getByLabel('Password', { exact: true }).fill('cabsight-dev');
  await app.getByRole('button', { name: 'Sign in' }).click();
  await app.getByText('Connected', { exact: true }).waitFor();

  await simulator.getByRole('switch', { name: 'Online' }).uncheck();
  await simulator.getByRole('switch', { name: 'SPN 3251 FMI 0' }).check();
  await simulator.getByText('Exhaust filter is badly clogged').waitFor();
  await simulator.getByRole('switch', { name: 'Gateway running' }).uncheck();
  await app.getByText('Reconnecting', { exact: true }).waitFor();

  await page.reload({ timeout: BUNDLE_TIMEOUT_MS });
  await app
    .getByRole('button', { name: 'Exhaust filter is badly clogged, 1 active fault' })
    .waitFor();
  const upload = page.waitForResponse('**/sync/batch');
  await simulator.getByRole('switch', { name: 'Online' }).check();
  expect((await upload).status()).toBe(200);
  await app.getByRole('tab', { name: 'Profile' }).click();
  await app.getByText('Everything is synced').waitFor();

  expect(consoleProblems).toEqual([]);
});
