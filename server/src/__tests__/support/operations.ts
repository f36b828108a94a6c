import { createApp } from '../../app';
import { buildDriver, buildMixedItems, buildTruck, PASSWORD } from './builders';
import { database, silentLogger } from './testApp';

const { paths } = createApp({
  database,
  logger: silentLogger,
  jwtSecret: 'unused',
  isBehindProxy: false,
}).getOpenAPI31Document({ openapi: '3.1.0', info: { title: '', version: '' } });

/** Every operation of the OpenAPI document, so that a new route is tested without being listed. */
export const OPERATIONS = Object.entries(paths!).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    credential: Object.keys(operation.security[0] ?? {})[0],
    hasBody: 'requestBody' in operation,
    queryNames: (operation.parameters ?? [])
      .filter((parameter) => parameter.in === 'query')
      .map((parameter) => parameter.name),
  })),
);

export function fillPath(path: string, values: Record<string, string>) {
  return path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(values[name]!));
}

/** A body that passes the route's validation, or undefined for a route that takes none. */
export function buildValidBody(path: string, fleetId: string) {
  return {
    '/auth/login': { fleetId, username: 'user1', password: PASSWORD },
    '/auth/refresh': { refreshToken: 'token' },
    '/auth/logout': { refreshToken: 'token' },
    '/sync/batch': { items: buildMixedItems() },
    '/fleet/trucks/{truckId}': buildTruck(9),
    '/fleet/drivers/{driverId}': buildDriver(9, { isActive: false }),
    '/fleet/drivers/{driverId}/assignment': { truckId: null },
  }[path];
}
