import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '../../../../dev/database/databaseAdmin';
import { runAdmin } from './processes';

const SERVER_DIRECTORY = path.join(__dirname, '../../..');

/** Prepares one migrated database, and a copy of the built server outside the checkout. */
export default async function setUpServerTests() {
  process.env.SERVER_TEST_DATABASE_URL = await createTemporaryDatabase();

  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: SERVER_DIRECTORY });
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'cabsight-server-'));
  cpSync(path.join(SERVER_DIRECTORY, 'dist'), buildDirectory, { recursive: true });
  process.env.SERVER_TEST_BUILD_DIRECTORY = buildDirectory;

  const { exitCode, stderr } = await runAdmin(['migrate']);
  if (exitCode !== 0) throw new Error(`The migrate command failed: ${stderr}`);
}
