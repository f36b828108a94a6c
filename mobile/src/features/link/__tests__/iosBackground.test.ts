import { MINUTE_MS } from '@/lib/time';
import { TestApp } from '@tests/support/TestApp';

let app;
let gateway;
let device;

beforeEach(async () => {
  app = new TestApp();
  ({ gateway, device } = app.services);
  device.platform = 'ios';
  gateway.holdsAttempts = true;
  await app.start();
  await app.sendFrame({});
  jest.spyOn(gateway, 'openConnection');
});

function getAttemptModes() {
  return gateway.openConnection.mock.calls.map(([, , mode]) => mode);
}

it('starts a pending connect at the moment that the connection drops', () => {
  device.isForeground.emit(false);

  gateway.setPowered(false);

  expect(getAttemptModes()).toEqual(['pending']);
});

it('never times a pending connect out', async () => {
  device.isForeground.emit(false);
  gateway.setPowered(false);

  await app.advanceTime(10 * MINUTE_MS);

  expect(getAttemptModes()).toEqual(['pending']);
  expect(gateway.events.listenerCount).toBe(1);
});

it('skips the retry delay on entering the background', () => {
  gateway.setPowered(false);

  device.isForeground.emit(false);

  expect(getAttemptModes()).toEqual(['pending']);
});

it('replaces a running attempt on entering the background', async () => {
  gateway.setPowered(false);
  await app.advanceTime(2_000);

  device.isForeground.emit(false);

  expect(getAttemptModes()).toEqual(['direct', 'pending']);
});

it('keeps a silent connection open', async () => {
  device.isForeground.emit(false);

  await app.advanceTime(10 * MINUTE_MS);

  expect(getAttemptModes()).toEqual([]);
  expect(gateway.isConnected).toBe(true);
});

it('spaces attempts that fail instantly 1 s apart', async () => {
  device.isForeground.emit(false);
  gateway.holdsAttempts = false;

  gateway.setPowered(false);
  await app.advanceTime(2_500);

  expect(getAttemptModes()).toEqual(['pending', 'pending', 'pending']);
});

it('starts a pending connect when Bluetooth comes back', () => {
  device.isForeground.emit(false);
  gateway.bluetoothState.emit('off');

  gateway.bluetoothState.emit('on');

  expect(getAttemptModes()).toEqual(['pending']);
});

it.each([500, MINUTE_MS])('retries at once on returning after %i ms', async (backgroundMs) => {
  device.isForeground.emit(false);
  gateway.setPowered(false);
  await app.advanceTime(backgroundMs);

  device.isForeground.emit(true);

  expect(getAttemptModes()).toEqual(['pending', 'direct']);
});
