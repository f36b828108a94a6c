import { buildReading, buildTrip, getIds } from '../../__tests__/support/builders';
import { database } from '../../__tests__/support/testApp';
import { createFleetWithDriver, createTestFleet } from '../../__tests__/support/testFleet';
import { writeRecords } from '../../sync/writeRecords';

let fleet;
let driver;

beforeEach(async () => {
  ({ fleet, driver } = await createFleetWithDriver());
});

async function readFeed(entity, cursor = '') {
  return (await fleet.get(`/fleet/feed/${entity}?cursor=${cursor}`)).body;
}

/** Waits until `upload` has either ended or is blocked by `transaction`. */
async function waitUntilSettledOrBlocked(upload, transaction) {
  let isSettled = false;
  upload.finally(() => (isSettled = true));
  const statement = `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
  while (!isSettled && (await transaction.query(statement)).rowCount === 0);
}

it('returns from an empty feed a cursor that leads to the next row', async () => {
  const { nextCursor } = await readFeed('reading');
  const reading = buildReading();
  await driver.uploadItems([reading]);

  expect(getIds((await readFeed('reading', nextCursor)).data)).toEqual([reading.id]);
});

it('keeps the cursor when nothing is new', async () => {
  await driver.uploadItems([buildReading()]);
  const { nextCursor } = await readFeed('reading');

  expect(await readFeed('reading', nextCursor)).toEqual({ data: [], nextCursor, hasMore: false });
});

it('pages through one batch in its order', async () => {
  const readings = Array.from({ length: 5 }, () => buildReading());
  await driver.uploadItems(readings);

  expect(getIds(await fleet.listRows('/fleet/feed/reading', { limit: 2 }))).toEqual(
    getIds(readings),
  );
});

it('delivers an old reading that is uploaded late', async () => {
  await driver.uploadItems([buildReading({ ts: '2024-05-09T00:00:00Z' })]);
  const { nextCursor } = await readFeed('reading');
  const lateReading = buildReading({ ts: '2024-05-01T00:00:00Z' });
  await driver.uploadItems([lateReading]);

  expect(getIds((await readFeed('reading', nextCursor)).data)).toEqual([lateReading.id]);
});

it('delivers a trip again after a new revision', async () => {
  const trip = buildTrip();
  await driver.uploadItems([trip]);
  const { nextCursor } = await readFeed('trip');
  await driver.uploadItems([buildTrip({ revision: 2 }, trip.id)]);

  expect((await readFeed('trip', nextCursor)).data).toMatchObject([{ id: trip.id, revision: 2 }]);
});

it('skips no row when a later upload starts before an earlier one commits', async () => {
  const teamDriver = await fleet.addDriver(2, 1);
  const uploader = { fleetId: fleet.id, driverId: 'driver-1', truckIds: ['truck-1'] };
  const [earlierReading, laterReading] = [buildReading(), buildReading()];

  const { laterUpload, page } = await database.runTransaction(async (transaction) => {
    await writeRecords(transaction, uploader, [earlierReading]);
    const upload = teamDriver.uploadItems([laterReading]);
    await waitUntilSettledOrBlocked(upload, transaction);
    return { laterUpload: upload, page: await readFeed('reading') };
  });
  await laterUpload;

  const { data } = await readFeed('reading', page.nextCursor);
  expect(getIds(data)).toEqual([earlierReading.id, laterReading.id]);
});

it.each([
  ['text that is no cursor', async () => 'abc'],
  ["another entity's cursor", async () => (await readFeed('trip')).nextCursor],
  [
    "another fleet's cursor",
    async () => (await (await createTestFleet()).get('/fleet/feed/reading')).body.nextCursor,
  ],
])('refuses %s', async (_, getCursor) => {
  const response = await fleet.get(`/fleet/feed/reading?cursor=${await getCursor()}`);

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_cursor' } } });
});

it('lists the entities when given an unknown one', async () => {
  const { error } = await readFeed('readings');

  expect(error.message).toBe(
    'entity: Invalid option: expected one of "reading"|"trip"|"tripPoint"|"fault"',
  );
});
