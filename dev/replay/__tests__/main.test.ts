import { execFile } from 'node:child_process';
import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@tests/support/childProcess';
import { setUpTestServer } from '@tests/support/TestServer';

import { buildDrive, writeRecording } from './recordingFiles';

const server = setUpTestServer();

/** Runs npm in the recording's directory, with a relative path. */
function runReplay(path, options = []) {
  const npmArguments = ['run', '--silent', '--prefix', PROJECT_DIRECTORY, 'replay', '--'];
  return promisify(execFile)('npm', [...npmArguments, basename(path), ...options], {
    cwd: dirname(path),
    env: { ...process.env, NODE_EXTRA_CA_CERTS: server.environment.TLS_CERT_FILE },
  });
}

it('uploads every reading to the server of --api-url', async () => {
  const options = [
    `--api-url=${server.url}`,
    '--fleet-id=northstar',
    '--username=driver1',
    '--password=cabsight-dev',
  ];

  const { stdout } = await runReplay(writeRecording(buildDrive(100)), options);

  expect(JSON.parse(stdout)).toMatchObject({
    readingCount: 20,
    pendingCount: 0,
    trips: [{ synced: true }],
  });
  expect(await server.getRows('SELECT id FROM readings')).toHaveLength(20);
});

it('exits with one line on stderr for a malformed line', async () => {
  await expect(runReplay(writeRecording(['not JSON']))).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*recording\.jsonl, line 1: invalid JSON.*\n$/),
  });
});
