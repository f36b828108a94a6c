import { SEED_TRUCK } from '@dev/seedData';
import { TestApp } from '@tests/support/TestApp';

import { dispatchAssignment } from '@/features/assignment/__tests__/assignmentFixtures';
import { signOutRequested } from '@/features/auth/authSlice';

import { linkRetryRequested, selectConnection } from '../linkSlice';

let app;
let gateway;
/** Each attempt after the first frame, with its time since that frame. */
let attempts;

beforeEach(async () => {
  app = await new TestApp().start();
  gateway = app.services.gateway;
  await app.advanceTime(300);
  await app.sendFrame({});

  attempts = [];
  const frameAtMs = Date.now();
  const openConnection = gateway.openConnection.bind(gateway);
  gateway.openConnection = (gatewayId, listener, mode) => {
    attempts.push({ elapsedSec: (Date.now() - frameAtMs) / 1_000, mode });
    return openConnection(gatewayId, listener);
  };
});

function getAttemptTimesSec() {
  return attempts.map(({ elapsedSec }) => elapsedSec);
}

describe('after the gateway loses power', () => {
  it('doubles the retry delay from 1 s up to 30 s', async () => {
    gateway.setPowered(false);

    await app.advanceTime(160_000);

    expect(getAttemptTimesSec()).toEqual([1, 3, 7, 15, 31, 61, 91, 121, 151]);
  });

  it('counts the attempts', async () => {
    gateway.setPowered(false);

    await app.advanceTime(15_000);

    expect(app.selectState(selectConnection).attempt).toBe(4);
  });

  it('scans on every fourth attempt', async () => {
    gateway.setPowered(false);

    await app.advanceTime(31_000);

    expect(attempts.map(({ mode }) => mode)).toEqual([
      'direct',
      'direct',
      'direct',
      'scan',
      'direct',
    ]);
  });

  it('restarts the schedule once a frame arrives', async () => {
    gateway.setPowered(false);
    await app.advanceTime(5_000);
    gateway.setPowered(true);
    await app.advanceTime(5_000);
    await app.sendFrame({});

    gateway.setPowered(false);
    await app.advanceTime(3_000);

    expect(getAttemptTimesSec()).toEqual([1, 3, 7, 11, 13]);
  });

  it.each([
    ['the driver taps Retry', () => app.dispatch(linkRetryRequested())],
    ['the app comes to the foreground', () => app.services.device.isForeground.emit(true)],
    [
      'Bluetooth comes back',
      () => {
        gateway.bluetoothState.emit('off');
        gateway.bluetoothState.emit('on');
      },
    ],
  ])('retries at once when %s', async (_name, triggerRetry) => {
    gateway.setPowered(false);
    await app.advanceTime(20_000);

    await triggerRetry();

    expect(getAttemptTimesSec()).toEqual([1, 3, 7, 15, 20]);
  });
});

describe('when connects hang, as they do on a real radio', () => {
  beforeEach(() => {
    gateway.holdsAttempts = true;
    gateway.setPowered(false);
  });

  // The store has no attempt count in the first 5 s, while the status is still `connected`.
  it.each([
    [3, 7],
    [4, 15],
    [5, 31],
    [6, 61],
    [7, 91],
    [8, 121],
  ])('attempt %i starts %i s after the drop', async (attempt, elapsedSec) => {
    await app.advanceTime(elapsedSec * 1_000 - 1);
    const previousAttempt = app.selectState(selectConnection).attempt;

    await app.advanceTime(1);

    expect(previousAttempt).toBe(attempt - 1);
    expect(app.selectState(selectConnection).attempt).toBe(attempt);
  });

  it('a retry interrupts a running connect only to scan', async () => {
    await app.advanceTime(15_000);

    expect(attempts).toEqual([
      { elapsedSec: 1, mode: 'direct' },
      { elapsedSec: 15, mode: 'scan' },
    ]);
  });

  it.each([
    [70_999, true],
    [71_000, false],
  ])('the attempt at 61 s is running at %i ms: %s', async (elapsedMs, isRunning) => {
    await app.advanceTime(elapsedMs);

    expect(gateway.isConnected).toBe(isRunning);
  });
});

describe('an open connection', () => {
  it("is replaced by a scan if it carries another gateway's frames", async () => {
    await app.sendFrames(60, { gw: 'GW-5000' });

    expect(attempts).toEqual([{ elapsedSec: 60, mode: 'scan' }]);
  });

  it('is replaced after each 60 s of silence', async () => {
    await app.advanceTime(130_000);

    expect(getAttemptTimesSec()).toEqual([60, 120]);
  });

  it('stays while frames arrive', async () => {
    await app.sendFrames(130, {});

    expect(attempts).toEqual([]);
  });

  it('stays when the app returns from a pairing prompt', async () => {
    await app.advanceTime(20_000);

    app.services.device.isForeground.emit(true);

    expect(attempts).toEqual([]);
  });

  it('is replaced once by a double tap on Retry when it is silent', async () => {
    await app.advanceTime(20_000);

    await app.dispatch(linkRetryRequested());
    await app.dispatch(linkRetryRequested());

    expect(getAttemptTimesSec()).toEqual([20]);
  });

  it('closes when Bluetooth turns off', () => {
    gateway.bluetoothState.emit('off');

    expect(gateway.isConnected).toBe(false);
  });
});

it('makes no attempt while Bluetooth is off', async () => {
  gateway.bluetoothState.emit('off');

  await app.advanceTime(130_000);

  expect(attempts).toEqual([]);
});

it('leaves no subscription after sign-out', async () => {
  await app.dispatch(signOutRequested());

  expect(gateway.events.listenerCount).toBe(0);
  expect(gateway.bluetoothState.listenerCount).toBe(0);
});

it("moves its one connection to a new truck's gateway", async () => {
  const truck = { ...SEED_TRUCK, id: 'truck-5000', gatewayId: 'GW-5000' };

  await dispatchAssignment(app, truck);

  expect(gateway.attemptedGatewayIds).toEqual(['GW-4411', 'GW-5000']);
  expect(gateway.events.listenerCount).toBe(1);
});
