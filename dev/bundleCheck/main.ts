import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CommandError, runCommand } from '../node/runCommand';
import { findViolations } from './findViolations';

const PLATFORMS = ['android', 'ios'];

function checkPlatform(exportDirectory: string, platform: string): string[] {
  const metadata = JSON.parse(readFileSync(join(exportDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = join(exportDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  const violations = findViolations(readFileSync(bundlePath, 'utf8'), sources);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

/** Checks the output of `expo export --source-maps --no-bytecode` for fakes and test logins. */
async function main(): Promise<void> {
  const exportDirectory = process.argv[2];
  if (!exportDirectory)
    throw new CommandError('Usage: tsx dev/bundleCheck/main.ts EXPORT_DIRECTORY');

  const violations = PLATFORMS.flatMap((platform) => checkPlatform(exportDirectory, platform));
  if (violations.length > 0) throw new CommandError(violations.join('\n'));
  console.log('The Android and iOS bundles contain no fake and no test login.');
}

runCommand(main);
