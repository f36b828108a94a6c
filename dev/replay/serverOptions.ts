import { CommandError } from '../node/runCommand';
import type { ServerOptions } from './replayRecording';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function validateApiUrl(apiUrl: string): void {
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : null;
  const isLoopbackHttp = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopbackHttp) {
    throw new CommandError(`--api-url must be an https URL, or http on localhost, got "${apiUrl}"`);
  }
}

/** Returns null if no server option is given. */
export function parseServerOptions({
  apiUrl,
  fleetId,
  username,
  password,
}: Partial<Record<string, string>>): ServerOptions | null {
  if (apiUrl && fleetId && username && password) {
    validateApiUrl(apiUrl);
    return { apiUrl: apiUrl.trim(), credentials: { fleetId, username, password } };
  }

  const flags = Object.entries({
    '--api-url': apiUrl,
    '--fleet-id': fleetId,
    '--username': username,
    '--password': password,
  });
  if (flags.every(([, value]) => value === undefined)) return null;

  const missingFlags = flags.filter(([, value]) => !value).map(([flag]) => flag);
  throw new CommandError(`Replaying to a server also needs ${missingFlags.join(', ')}`);
}
