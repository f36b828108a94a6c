import { SEED_TRUCK } from '@dev/seedData';
import { START_TIME_MS } from '@tests/support/TestApp';

import { dispatchAssignment } from '@/features/assignment/__tests__/assignmentFixtures';
import { sendFix, startOfflineApp } from '@/features/trips/__tests__/tripFixtures';
import { tripEndRequested, tripStartRequested } from '@/features/trips/tripsSlice';

import { selectTruckPosition } from '../locationSlice';

const GATEWAY_FRAME = { spd: 0, rpm: 650, lat: 41.0002, lon: -96.0002 };

async function startAppWithFix() {
  const app = await startOfflineApp();
  await app.dispatch(tripStartRequested());
  await sendFix(app, { lat: 41, lon: -96 });
  return app;
}

it('gives a Reading the rounded position of its own frame', async () => {
  const app = await startOfflineApp();

  await app.sendFrame({ spd: 0, lat: 41.2565249, lon: -95.9345051 });

  expect(app.getRows('SELECT lat, lon FROM readings')).toEqual([{ lat: 41.25652, lon: -95.93451 }]);
});

it.each([
  [10, 'phone'],
  [11, 'gateway'],
])('%d s after the last fix takes the position from the %s', async (ageSec, source) => {
  const app = await startAppWithFix();

  await app.sendFrames(ageSec + 1, GATEWAY_FRAME);

  expect(app.selectState(selectTruckPosition).source).toBe(source);
});

it('keeps the last position of a trip through a restart', async () => {
  const app = await startAppWithFix();
  await app.dispatch(tripEndRequested());

  await app.restart();

  expect(app.selectState(selectTruckPosition)).toMatchObject({
    lat: 41,
    lon: -96,
    timestampMs: START_TIME_MS,
  });
});

it("keeps the gateway's position outside a trip through a restart", async () => {
  const app = await startOfflineApp();
  await app.sendFrames(3, GATEWAY_FRAME);

  await app.restart();

  expect(app.selectState(selectTruckPosition)).toMatchObject({ lat: 41.0002, lon: -96.0002 });
});

it("does not give a new truck the old truck's position", async () => {
  const app = await startAppWithFix();

  await dispatchAssignment(app, { ...SEED_TRUCK, id: 'truck-9' });

  expect(app.selectState(selectTruckPosition)).toBeNull();
});

it('takes one position a second from a faster gateway', async () => {
  const app = await startOfflineApp();
  await app.sendFrame(GATEWAY_FRAME);

  await app.advanceTime(900);
  await app.sendFrame({ ...GATEWAY_FRAME, lat: 41.0004 });

  expect(app.selectState(selectTruckPosition).lat).toBe(41.0002);
});
