import { spawn } from 'node:child_process';
import { once } from 'node:events';

function spawnBundle(fileName: string, args: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, [fileName, ...args], {
    cwd: process.env.SERVER_TEST_BUILD_DIRECTORY,
    env: { ...process.env, DATABASE_URL: process.env.SERVER_TEST_DATABASE_URL, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, exit };
}

/** Runs the built admin command to its end. */
export function runAdmin(args: string[], environment = {}) {
  return spawnBundle('admin.js', args, environment).exit;
}

/** Starts the built server on a free port. */
export function spawnServer(environment = {}) {
  return spawnBundle('server.js', [], {
    JWT_SECRET: 'a-test-secret-of-32-characters-or-more',
    BEHIND_TLS_PROXY: 'true',
    TLS_CERT_FILE: '',
    TLS_KEY_FILE: '',
    LOG_LEVEL: 'info',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
}
