import { signOutRequested } from '@/features/auth/authSlice';
import { selectConnectionStatus } from '@/features/link/linkSlice';
import { FakePermission } from '@dev/fakes/FakePermission';
import { TestApp } from '@tests/support/TestApp';

import { bleModule, flushPromises, GATEWAY_UUIDS } from './setUpBle';
import { createBleGateway } from '../createBleGateway';

/** Starts the app on the real adapter, and stops where its first connect is pending. */
async function startConnectingApp(sagaMonitor?) {
  const app = new TestApp();
  app.services.gateway = { ...createBleGateway(GATEWAY_UUIDS), permission: new FakePermission() };
  await app.start(sagaMonitor);
  bleModule.advertiseDevice({ id: 'AA:01', localName: 'GW-4411' });
  await flushPromises();
  return app;
}

async function acceptAndSendFrame() {
  bleModule.acceptConnection('AA:01');
  await flushPromises();
  bleModule.sendText('{"gw":"GW-4411","rpm":650}');
  await flushPromises();
}

it('recovers from a connect that hangs', async () => {
  const app = await startConnectingApp();
  const hangingConnection = bleModule.connections.get('AA:01');

  await app.advanceTime(15_000);
  await acceptAndSendFrame();

  expect(bleModule.connections.get('AA:01')).not.toBe(hangingConnection);
  expect(app.selectState(selectConnectionStatus)).toBe('connected');
});

it('reconnects after Bluetooth is turned back on', async () => {
  const app = await startConnectingApp();
  await acceptAndSendFrame();
  bleModule.setBluetoothState('PoweredOff');
  await app.advanceTime(20_000);

  bleModule.setBluetoothState('PoweredOn');
  await flushPromises();
  await acceptAndSendFrame();

  expect(app.selectState(selectConnectionStatus)).toBe('connected');
});

it('releases everything on a sign-out in the middle of a connect', async () => {
  const app = await startConnectingApp();

  await app.dispatch(signOutRequested());

  expect(bleModule.resourceCount).toBe(0);
});

it('holds as many resources after 1,000 reconnects as after one', async () => {
  // Every live saga task is blocked on at least one effect.
  const pendingEffectIds = new Set();
  const settleEffect = (effectId) => pendingEffectIds.delete(effectId);
  const app = await startConnectingApp({
    effectTriggered: ({ effectId }) => pendingEffectIds.add(effectId),
    effectResolved: settleEffect,
    effectRejected: settleEffect,
    effectCancelled: settleEffect,
  });
  await acceptAndSendFrame();

  async function countAfterReconnects(cycleCount) {
    for (let cycle = 0; cycle < cycleCount; cycle += 1) {
      bleModule.dropConnection('AA:01');
      await app.advanceTime(6_000);
      await acceptAndSendFrame();
    }
    return {
      status: app.selectState(selectConnectionStatus),
      resourceCount: bleModule.resourceCount,
      effectCount: pendingEffectIds.size,
      timerCount: jest.getTimerCount(),
    };
  }
  const countsAfterOne = await countAfterReconnects(1);

  expect(await countAfterReconnects(999)).toEqual({ ...countsAfterOne, status: 'connected' });
});
