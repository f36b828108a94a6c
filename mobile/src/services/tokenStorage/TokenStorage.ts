import type { TokenPair } from '@cabsight/contract';

export interface Account {
  fleetId: string;
  username: string;
  driverId: string;
}

export interface StoredSession {
  account: Account;
  /** Null once the server has refused the refresh token. */
  tokens: TokenPair | null;
}

/** Every method rejects while the keychain is locked. */
export interface TokenStorage {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
}
