import * as SecureStore from 'expo-secure-store';

import type { StoredSession, TokenStorage } from './TokenStorage';

const SESSION_KEY = 'session';

// With the default accessibility, a locked iPhone could not refresh tokens in the background.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
