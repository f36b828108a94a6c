import { bleModule } from './FakeBleModule';

export { bleModule, ERROR_CODES } from './FakeBleModule';

export const GATEWAY_UUIDS = { serviceUuid: 'ffe0', characteristicUuid: 'ffe1' };

const mockStoredItems = new Map();

jest.mock('expo-sqlite/kv-store', () => ({
  getItemSync: (key) => mockStoredItems.get(key) ?? null,
  setItemSync: (key, value) => mockStoredItems.set(key, value),
}));

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockStoredItems.clear();
  bleModule.resetRadio();
});

afterEach(async () => {
  // The manager is a singleton until it is destroyed.
  const { BleManager } = jest.requireActual('react-native-ble-plx');
  await new BleManager().destroy();
  jest.restoreAllMocks();
});
