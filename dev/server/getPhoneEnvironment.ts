import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { CommandError } from '../node/runCommand';

const BUILD_SETTINGS_PATH = join(__dirname, '../../mobile/.env');

/** The variables that the development build was compiled with, but for the server's address. */
export function getPhoneEnvironment(devApiUrl: string): NodeJS.Dict<string> {
  const apiUrl = process.env.PHONE_API_URL?.trim();
  if (apiUrl && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new CommandError(`PHONE_API_URL must be an https:// URL, got "${apiUrl}"`);
  }
  const settings = existsSync(BUILD_SETTINGS_PATH) ? readFileSync(BUILD_SETTINGS_PATH, 'utf8') : '';
  return {
    ...parseEnv(settings),
    ...process.env,
    APP_VARIANT: 'development',
    API_URL: apiUrl || devApiUrl,
  };
}
