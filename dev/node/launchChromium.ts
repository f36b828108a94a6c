import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { CommandError } from './runCommand';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const paths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  return paths.find(existsSync);
}

/** Launches, headless, the browser of CHROMIUM_PATH or else the one on PATH. */
export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable();
  if (!executablePath)
    throw new CommandError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath });
}
