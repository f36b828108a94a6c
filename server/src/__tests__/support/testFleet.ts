import { randomUUID } from 'node:crypto';

import { createFleet } from '../../fleets/queries';
import { buildDriver, buildTruck, PASSWORD } from './builders';
import { database, sendRequest } from './testApp';

/** Creates an empty fleet. Its random id keeps tests apart in the shared database. */
export async function createTestFleet() {
  const id = `Fleet-${randomUUID()}`;
  const { apiKey } = await createFleet(database, { id, name: 'Northline Freight' });

  const fleet = {
    id,
    apiKey,
    get: (path: string) => sendRequest('GET', path, { token: apiKey }),
    put: (path: string, body: unknown) => sendRequest('PUT', path, { token: apiKey, body }),

    /** Follows `nextCursor` to the last page. */
    async listRows(path: string, query = {}) {
      const rows = [];
      let page = { data: [], nextCursor: '', hasMore: true };
      while (page.hasMore) {
        const search = new URLSearchParams({ ...query, cursor: page.nextCursor });
        page = (await fleet.get(`${path}?${search}`)).body;
        rows.push(...page.data);
      }
      return rows;
    },

    buildLogin: (overrides = {}) => ({
      fleetId: id,
      username: 'user1',
      password: PASSWORD,
      ...overrides,
    }),

    logIn: (overrides = {}, options = {}) =>
      sendRequest('POST', '/auth/login', { body: fleet.buildLogin(overrides), ...options }),

    /** Creates `driver-<number>`, assigns `truck-<truckNumber>` and signs in. */
    async addDriver(number: number, truckNumber = number) {
      const truckId = `truck-${truckNumber}`;
      const driverPath = `/fleet/drivers/driver-${number}`;
      await fleet.put(`/fleet/trucks/${truckId}`, buildTruck(truckNumber));
      await fleet.put(driverPath, buildDriver(number, { password: PASSWORD }));
      await fleet.put(`${driverPath}/assignment`, { truckId });
      const { accessToken, refreshToken } = (await fleet.logIn({ username: `user${number}` })).body;
      return {
        accessToken,
        refreshToken,
        getProfile: () => sendRequest('GET', '/me', { token: accessToken }),
        uploadItems: async (items: unknown[]) =>
          (await sendRequest('POST', '/sync/batch', { token: accessToken, body: { items } })).body,
      };
    },
  };
  return fleet;
}

/** Creates a fleet in which `driver-1` is signed in and assigned to `truck-1`. */
export async function createFleetWithDriver() {
  const fleet = await createTestFleet();
  return { fleet, driver: await fleet.addDriver(1) };
}
