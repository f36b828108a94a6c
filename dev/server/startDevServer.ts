import {
  applyMigrations,
  createLogger,
  openDatabase,
  startServer,
  type RunningServer,
  type ServerSettings,
} from '@cabsight/server';
import { cors } from 'hono/cors';

import { assertCanCreateTables, createDatabaseIfMissing } from '../database/databaseAdmin';
import { getDatabaseUrl } from '../database/databaseUrl';
import { seedDatabase } from './seedDatabase';

const JWT_SECRET = 'cabsight-development-secret-for-loopback-only';

interface DevServer extends RunningServer {
  apiKey: string;
}

/** The real server on a migrated and seeded database, over plain HTTP on loopback. */
export async function startDevServer(port: number, previewPort: number): Promise<DevServer> {
  const databaseUrl = getDatabaseUrl();
  const logger = createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  await assertCanCreateTables(databaseUrl);
  await applyMigrations(databaseUrl, logger);

  const database = openDatabase(databaseUrl, logger);
  const apiKey = await seedDatabase(database).finally(() => database.close());

  const settings: ServerSettings = {
    databaseUrl,
    databasePoolSize: 10,
    jwtSecret: JWT_SECRET,
    host: '127.0.0.1',
    port,
    tls: null,
    isBehindProxy: false,
    logLevel: 'warn',
  };
  const allowPreviewOrigin = cors({
    origin: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    exposeHeaders: ['Retry-After'],
  });
  return { ...(await startServer(settings, [allowPreviewOrigin])), apiKey };
}
