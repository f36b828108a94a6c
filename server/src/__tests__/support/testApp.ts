import { createApp } from '../../app';
import { openDatabase } from '../../database/database';
import { createLogger } from '../../logger';

export const DATABASE_URL = process.env.SERVER_TEST_DATABASE_URL!;
export const silentLogger = createLogger('silent');
export const database = openDatabase(DATABASE_URL, silentLogger, { poolSize: 4 });

afterAll(() => database.close());

interface RequestOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  rawBody?: string | Uint8Array;
  headers?: Record<string, string>;
  /** The address of the client's socket. */
  address?: string;
}

/** Creates a server instance on the tests' database, and returns a function that calls it. */
export function createTestApp(overrides = {}) {
  const app = createApp({
    database,
    logger: silentLogger,
    jwtSecret: 'a-test-secret-of-32-characters-or-more',
    isBehindProxy: false,
    ...overrides,
  });

  return async (method: string, path: string, options: RequestOptions = {}) => {
    const { token, body, rawBody, headers, address = '192.0.2.1' } = options;
    const response = await app.request(
      path,
      {
        method,
        body: rawBody ?? JSON.stringify(body),
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
      },
      { incoming: { socket: { remoteAddress: address } } },
    );
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: text && JSON.parse(text),
    };
  };
}

export const sendRequest = createTestApp();
