import { randomUUID } from 'node:crypto';

import { buildMixedItems, buildReading, buildTripPoint, getIds } from './support/builders';
import { runAdmin } from './support/processes';
import { sendRequest } from './support/testApp';
import { createFleetWithDriver, createTestFleet } from './support/testFleet';

async function readResult(...args: string[]) {
  return JSON.parse((await runAdmin(args)).stdout);
}

async function getKeyStatus(apiKey: string) {
  return (await sendRequest('GET', '/fleet/trucks', { token: apiKey })).status;
}

describe('create-fleet', () => {
  it('prints the fleet id with a key that opens the Fleet API', async () => {
    const result = await readResult('create-fleet', '--id', ' Åland.Cargo ', '--name', 'Åland');

    expect(result).toEqual({ fleetId: 'Åland.Cargo', apiKey: expect.any(String) });
    expect(await getKeyStatus(result.apiKey)).toBe(200);
  });

  it('refuses an id that differs from another only in letter case', async () => {
    const id = (await createTestFleet()).id.toUpperCase();

    const result = await runAdmin(['create-fleet', '--id', id, '--name', 'Copy']);

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `A fleet with id "${id}" already exists\n`,
    });
  });
});

it('lists the fleets', async () => {
  const { id } = await createTestFleet();

  expect(await readResult('list-fleets')).toContainEqual({ id, name: 'Northline Freight' });
});

it('revokes only the given API key', async () => {
  const fleet = await createTestFleet();
  const [firstKey] = await readResult('list-api-keys', '--fleet', fleet.id);
  const secondKey = await readResult('create-api-key', '--fleet', fleet.id);

  await readResult('revoke-api-key', '--fleet', fleet.id, '--key-id', firstKey.keyId);

  expect(await getKeyStatus(fleet.apiKey)).toBe(401);
  expect(await getKeyStatus(secondKey.apiKey)).toBe(200);
});

describe('delete-telemetry', () => {
  it('deletes only the readings and points before the date', async () => {
    const { fleet, driver } = await createFleetWithDriver();
    const oldItems = buildMixedItems();
    const newReading = buildReading({ ts: '2024-05-03T00:00:00Z' });
    const newPoint = buildTripPoint(oldItems[1].id, 1, { ts: '2024-05-03T00:00:00Z' });
    await driver.uploadItems([...oldItems, newReading, newPoint]);

    const result = await readResult(
      'delete-telemetry',
      '--fleet',
      fleet.id,
      '--before',
      '2024-05-03',
    );

    expect(result).toEqual({ deletedReadings: 1, deletedTripPoints: 1 });
    expect(getIds(await fleet.listRows('/fleet/feed/reading'))).toEqual([newReading.id]);
    expect(getIds(await fleet.listRows('/fleet/feed/tripPoint'))).toEqual([newPoint.id]);
  });

  it("deletes none of another fleet's rows", async () => {
    const { fleet } = await createFleetWithDriver();
    const other = await createFleetWithDriver();
    await other.driver.uploadItems(buildMixedItems());

    const result = await readResult(
      'delete-telemetry',
      '--fleet',
      fleet.id,
      '--before',
      '2024-05-03',
    );

    expect(result).toEqual({ deletedReadings: 0, deletedTripPoints: 0 });
  });
});

it.each([
  ['an unknown fleet', ['create-api-key', '--fleet', 'absent'], 'no fleet has the id "absent"'],
  ['an unknown key', ['revoke-api-key', '--key-id', randomUUID()], 'has no API key with id'],
  [
    'an ambiguous date',
    ['delete-telemetry', '--before', '05/02/2024'],
    'must be a date (2026-05-02)',
  ],
  ['a future date', ['delete-telemetry', '--before', '2204-05-02'], 'must not be in the future'],
])('refuses %s', async (_, [command, ...options], message) => {
  const fleet = await createTestFleet();

  const result = await runAdmin([command, '--fleet', fleet.id, ...options]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
});
