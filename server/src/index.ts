// What another entry point needs to run this server with its own settings.
export { type Database, openDatabase } from './database/database';
export { applyMigrations } from './database/migrate';
export { assignTruck } from './drivers/queries';
export { upsertDriver } from './drivers/upsertDriver';
export { createApiKey } from './fleets/apiKeys';
export { createFleet, findFleet } from './fleets/queries';
export { createLogger } from './logger';
export type { ServerSettings } from './settings';
export { type RunningServer, startServer } from './startServer';
export { upsertTruck } from './trucks/queries';
