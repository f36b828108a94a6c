import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from '../secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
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

it('keeps the session readable while the phone is locked', async () => {
  await secureTokenStorage.saveSession(SESSION);

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
