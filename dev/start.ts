import { join } from 'node:path';

import { CommandError, runCommand } from './node/runCommand';
import { Bundler } from './server/Bundler';
import { choosePort } from './server/choosePort';
import { formatInstructions } from './server/formatInstructions';
import { getPhoneEnvironment } from './server/getPhoneEnvironment';
import { startDevServer } from './server/startDevServer';

/** The listeners stay, because the terminal and npm may each deliver the same signal. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

async function superviseBundlers(bundlers: Bundler[], instructions: string): Promise<never> {
  await Promise.all(bundlers.map((bundler) => bundler.ready));
  console.log(instructions);
  await Promise.race(bundlers.map((bundler) => bundler.exited));
  throw new CommandError('Metro stopped unexpectedly');
}

async function main(): Promise<void> {
  const ports = {
    preview: await choosePort(process.env, 'PREVIEW_PORT', 8090),
    phone: await choosePort(process.env, 'PHONE_PORT', 8091),
    api: await choosePort(process.env, 'API_PORT', 8092),
  };
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  const phoneEnvironment = getPhoneEnvironment(apiUrl);
  const server = await startDevServer(ports.api, ports.preview);

  const stopSignal = waitForStopSignal();
  const bundlers = [
    new Bundler(join(__dirname, 'preview'), ['--localhost', `--port=${ports.preview}`], {
      EXPO_PUBLIC_API_URL: apiUrl,
    }),
    new Bundler(__dirname, ['--dev-client', `--port=${ports.phone}`], phoneEnvironment),
  ];
  try {
    await Promise.race([
      stopSignal,
      superviseBundlers(bundlers, formatInstructions(ports, server.apiKey)),
    ]);
  } finally {
    await Promise.all([server.stop(), ...bundlers.map((bundler) => bundler.stop())]);
  }
}

runCommand(main);
