import { readSettings } from './settings';
import { startServer } from './startServer';

/** The listeners stay, because npm and a terminal may each deliver the same signal. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function main(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const server = await startServer(readSettings(process.env));
  await stopSignal;
  await server.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
