import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { CommandError } from '../node/runCommand';

/** The last line that the Expo CLI prints as it starts without a terminal. */
const READY_LINE = 'Logs for your project will appear below';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, the CLI downloads a debugger and advertises itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** `expo start` for one of the dev entries, as a child process. */
export class Bundler {
  /** Resolves once Metro accepts requests. */
  readonly ready: Promise<void>;
  readonly exited: Promise<unknown>;
  private readonly child: ChildProcess;

  constructor(projectDirectory: string, cliOptions: string[], environment: NodeJS.Dict<string>) {
    const child = spawn(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'start', ...cliOptions],
      {
        cwd: projectDirectory,
        env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    this.child = child;
    this.exited = once(child, 'exit');
    process.on('exit', () => child.kill());

    this.ready = new Promise((resolve, reject) => {
      let isReady = false;
      createInterface(child.stdout).on('line', (line) => {
        if (isReady) {
          console.log(line);
        } else if (line.includes(READY_LINE)) {
          isReady = true;
          resolve();
        }
      });
      child.on('exit', () =>
        reject(new CommandError(`Metro did not start in ${projectDirectory}`)),
      );
    });
  }

  async stop(): Promise<void> {
    this.child.kill();
    await this.exited;
  }
}
