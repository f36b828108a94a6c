import { selectIsOnline } from '@/features/device/deviceSlice';
import { selectActiveFaultCount } from '@/features/faults/faultsSlice';
import { selectConnectionStatus } from '@/features/link/linkSlice';
import { selectPermissions } from '@/features/permissions/permissionsSlice';
import { selectLatestSamples } from '@/features/telemetry/telemetrySlice';
import { TestApp } from '@tests/support/TestApp';

import { FakePhone } from '../FakePhone';
import { Simulator } from '../Simulator';

function createStorage() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

async function startSimulatedApp(storage = createStorage()) {
  const app = new TestApp();
  const simulator = new Simulator(storage, new FakePhone());
  Object.assign(app.services, simulator.phone, {
    gateway: simulator.gateway,
    push: simulator.push,
  });
  simulator.start();
  await app.start();
  await app.advanceTime(2_000);
  return { app, simulator };
}

it("delivers all 13 metrics through the app's decoder within 2 s", async () => {
  const { app } = await startSimulatedApp();

  expect(Object.keys(app.selectState(selectLatestSamples))).toHaveLength(13);
});

it('sends packets of 20 bytes at most', async () => {
  const { app, simulator } = await startSimulatedApp();
  const packetSizes = [];
  simulator.gateway.events.subscribe(({ bytes }) => packetSizes.push(bytes.length));

  await app.advanceTime(1_000);

  expect(Math.max(...packetSizes)).toBe(20);
});

it.each([
  [{ isGatewayOn: false }, 'reconnecting', selectConnectionStatus],
  [{ isBluetoothOn: false }, 'disconnected', selectConnectionStatus],
  [{ isOnline: false }, false, selectIsOnline],
  [{ faultCodes: [{ spn: 3251, fmi: 0 }] }, 1, selectActiveFaultCount],
  [{ mode: 'engineOff' }, 0, (state) => selectLatestSamples(state).rpm.value],
  [{ hasWarningReadings: true }, 8, (state) => selectLatestSamples(state).fuelPct.value],
  [{ isLocationAllowed: false }, 'denied', (state) => selectPermissions(state).location],
  [{ areNotificationsAllowed: false }, 'denied', (state) => selectPermissions(state).notifications],
])('makes the app see %j as %j', async (controls, expected, selector) => {
  const { app, simulator } = await startSimulatedApp();

  simulator.setControls(controls);
  await app.advanceTime(6_000);

  expect(app.selectState(selector)).toBe(expected);
});

it.each([
  ["the phone's fixes", {}],
  ["the gateway's position", { isLocationAllowed: false, hasPosition: true }],
])('records a route from %s', async (_source, controls) => {
  const { app, simulator } = await startSimulatedApp();

  simulator.setControls(controls);
  await app.advanceTime(120_000);

  expect(app.getRows('SELECT DISTINCT lat, lon FROM trip_points').length).toBeGreaterThan(10);
});

it('makes every permission undetermined on reset', async () => {
  const { app, simulator } = await startSimulatedApp();

  simulator.resetPermissions();
  await app.advanceTime(0);

  expect(new Set(Object.values(app.selectState(selectPermissions)))).toEqual(
    new Set(['undetermined']),
  );
});

it('resumes the truck after a reload', async () => {
  const storage = createStorage();
  const { app, simulator } = await startSimulatedApp(storage);
  await app.advanceTime(60_000);

  expect(new Simulator(storage, null).gateway.truck).toEqual(simulator.gateway.truck);
});

it('stays offline after a reload', () => {
  const storage = createStorage();
  new Simulator(storage, new FakePhone()).setControls({ isOnline: false });

  const { phone } = new Simulator(storage, new FakePhone());

  expect(phone.network.isOnline.value).toBe(false);
});
