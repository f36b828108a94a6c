import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

import type { Account, StoredSession, TokenStorage } from './TokenStorage';

const SESSION_KEY = 'session';
const ACCOUNT_KEY = 'signedInAccount';

// With the default accessibility, a locked iPhone could not refresh tokens in the background.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function formatAccountId({ fleetId, driverId }: Account): string {
  return JSON.stringify([fleetId, driverId]);
}

/**
 * The keychain holds the session, and a file of the app names its account. A session loads only if
 * both agree, because the keychain alone can hold a previous driver's: it survives a reinstall on
 * iOS, a write to it can fail, and expo-secure-store ignores a failed delete on iOS.
 */
export const secureTokenStorage: TokenStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    if (json === null) return null;

    const session = JSON.parse(json) as StoredSession;
    const accountId = await Storage.getItemAsync(ACCOUNT_KEY);
    return accountId === formatAccountId(session.account) ? session : null;
  },

  async saveSession(session) {
    await Promise.all([
      Storage.setItemAsync(ACCOUNT_KEY, formatAccountId(session.account)),
      SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
    ]);
  },

  async deleteSession() {
    await Promise.all([
      Storage.removeItemAsync(ACCOUNT_KEY),
      SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
    ]);
  },
};
