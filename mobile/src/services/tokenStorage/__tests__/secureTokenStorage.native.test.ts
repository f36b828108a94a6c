import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

import { secureTokenStorage } from '../secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => values.delete(key)),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    Storage: {
      getItemAsync: async (key) => values.get(key) ?? null,
      setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
      removeItemAsync: jest.fn(async (key) => values.delete(key)),
      clearAsync: async () => values.clear(),
    },
  };
});

const SESSION = {
  account: { fleetId: 'fleet', username: 'user', driverId: 'driver' },
  tokens: { accessToken: 'access', refreshToken: 'refresh' },
};

it('loads the saved session', async () => {
  await secureTokenStorage.saveSession(SESSION);

  expect(await secureTokenStorage.loadSession()).toEqual(SESSION);
});

it('loads null after the session is deleted', async () => {
  await secureTokenStorage.saveSession(SESSION);

  await secureTokenStorage.deleteSession();

  expect(await secureTokenStorage.loadSession()).toBeNull();
});

it('loads null after a reinstall, which keeps only the keychain', async () => {
  await secureTokenStorage.saveSession(SESSION);

  await Storage.clearAsync();

  expect(await secureTokenStorage.loadSession()).toBeNull();
});

it.each([
  ['the keychain', SecureStore.deleteItemAsync],
  ["the app's file", Storage.removeItemAsync],
])('loads null after a delete that failed in %s', async (_name, deleteItem) => {
  await secureTokenStorage.saveSession(SESSION);
  deleteItem.mockRejectedValueOnce(new Error('Delete failed'));

  await Promise.allSettled([secureTokenStorage.deleteSession()]);

  expect(await secureTokenStorage.loadSession()).toBeNull();
});

it("loads null after the next driver's session failed to reach the keychain", async () => {
  await secureTokenStorage.saveSession(SESSION);
  const account = { ...SESSION.account, driverId: 'next-driver' };
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Write failed'));

  await Promise.allSettled([secureTokenStorage.saveSession({ ...SESSION, account })]);

  expect(await secureTokenStorage.loadSession()).toBeNull();
});

it("stores refreshed tokens if the app's file cannot be written", async () => {
  await secureTokenStorage.saveSession(SESSION);
  const tokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
  Storage.setItemAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await Promise.allSettled([secureTokenStorage.saveSession({ ...SESSION, tokens })]);

  expect((await secureTokenStorage.loadSession()).tokens.refreshToken).toBe('refresh-2');
});

it('keeps the session readable while the phone is locked', async () => {
  await secureTokenStorage.saveSession(SESSION);

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
