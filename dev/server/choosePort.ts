import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { CommandError } from '../node/runCommand';

const MAX_PORT = 65_535;

/** Returns the port that a listener on `port` receives, or null if that port is in use. */
async function probePort(port: number): Promise<number | null> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return null;
    throw new CommandError(`Cannot listen on port ${port}: ${(error as Error).message}`);
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns the port in `variableName` (0 for any), or else `defaultPort` or any free port. */
export async function choosePort(
  environment: NodeJS.Dict<string>,
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const text = environment[variableName]?.trim() ?? '';
  if (!/^\d*$/.test(text) || Number(text) > MAX_PORT) {
    throw new CommandError(
      `${variableName} must be an integer from 0 to ${MAX_PORT}, got "${text}"`,
    );
  }

  const candidates = text === '' ? [defaultPort, 0] : [Number(text)];
  for (const candidate of candidates) {
    const port = await probePort(candidate);
    if (port !== null) return port;
  }
  throw new CommandError(`Port ${text} is in use. Stop its process, or change ${variableName}.`);
}
