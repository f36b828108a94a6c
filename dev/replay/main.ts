import { resolve } from 'node:path';

import { Command } from 'commander';

import { runCommand } from '../node/runCommand';
import { replayRecording } from './replayRecording';
import { parseServerOptions } from './serverOptions';

async function printReplay(file: string, options: Partial<Record<string, string>>): Promise<void> {
  // npm runs scripts in the project root, and puts the user's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const startedAtMs = performance.now();

  const report = await replayRecording(path, parseServerOptions(options), console.error);

  const elapsedMs = Math.round(performance.now() - startedAtMs);
  console.error(`Replayed ${report.frameCount} frames in ${elapsedMs} ms`);
  console.log(JSON.stringify(report, null, 2));
}

async function main(): Promise<void> {
  await new Command('npm run replay --')
    .description("Runs a gateway recording through the app's decoder, sagas and SQLite.")
    .argument('<file>', 'a JSON Lines recording; see docs/development.md')
    .option('--api-url <url>', 'upload to this server; needs the three options below')
    .option('--fleet-id <id>', "the driver's fleet")
    .option('--username <name>', "the driver's username")
    .option('--password <password>', "the driver's password")
    .action(printReplay)
    .parseAsync();
}

runCommand(main);
