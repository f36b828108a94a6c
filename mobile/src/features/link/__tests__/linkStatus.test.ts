import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { HOUR_MS } from '@/lib/time';
import { START_TIME_MS, TestApp } from '@tests/support/TestApp';

import { selectLinkDiagnosis } from '../linkSelectors';
import { selectConnection, selectConnectionStatus } from '../linkSlice';

it('is reconnecting until the first frame', async () => {
  const app = await new TestApp().start();

  expect(app.selectState(selectConnection)).toMatchObject({ status: 'reconnecting', attempt: 1 });
});

it.each([
  ['connected', 4_999],
  ['reconnecting', 5_000],
  ['reconnecting', 119_999],
  ['disconnected', 120_000],
])('is %s %i ms after the last frame', async (expectedStatus, silenceMs) => {
  const app = await new TestApp().start();
  await app.advanceTime(300);
  await app.sendFrame({});

  await app.advanceTime(silenceMs);

  expect(app.selectState(selectConnectionStatus)).toBe(expectedStatus);
});

it('reports the time of the last frame once frames stop', async () => {
  const app = await new TestApp().start();
  await app.sendFrames(3, {});

  await app.advanceTime(5_000);

  expect(app.selectState(selectConnection).lastDataAt).toBe(START_TIME_MS + 2_000);
});

it('connects again when the gateway returns after an hour', async () => {
  const app = await new TestApp().start();
  app.services.gateway.setPowered(false);
  await app.advanceTime(HOUR_MS);

  app.services.gateway.setPowered(true);
  await app.advanceTime(30_000);
  app.services.gateway.sendText('{"gw":"GW-4411"}');

  expect(app.selectState(selectConnectionStatus)).toBe('connected');
});

it('still times out after the clock is set back', async () => {
  const app = await new TestApp().start();
  await app.sendFrame({});

  jest.setSystemTime(START_TIME_MS - HOUR_MS);
  await app.advanceTime(6_000);

  expect(app.selectState(selectConnectionStatus)).toBe('reconnecting');
});

it('is disconnected as soon as Bluetooth is off', async () => {
  const app = await new TestApp().start();
  await app.sendFrame({});

  app.services.gateway.bluetoothState.emit('off');

  expect(app.selectState(selectConnectionStatus)).toBe('disconnected');
});

it("does not count another gateway's frame as data", async () => {
  const app = await new TestApp().start();

  await app.sendFrame({ gw: 'GW-44110', spd: 60 });

  expect(app.selectState(selectLinkDiagnosis)).toBe('wrongGateway');
});

it('does not join the halves of two frames across a reconnect', async () => {
  const app = await new TestApp().start();
  const { gateway } = app.services;
  gateway.sendText('{"gw":"GW-4411","spd":1');

  gateway.setPowered(false);
  gateway.setPowered(true);
  await app.advanceTime(1_000);
  gateway.sendText('50}{"gw":"GW-4411","rpm":650}');
  await app.advanceTime(1_000);

  expect(Object.keys(app.selectState(selectLatestSamples))).toEqual(['rpm']);
});
