import type { StoredSession, TokenStorage } from '@/services/tokenStorage/TokenStorage';

export class FakeTokenStorage implements TokenStorage {
  session: StoredSession | null = null;
  isLocked = false;

  async loadSession(): Promise<StoredSession | null> {
    this.assertUnlocked();
    return this.session;
  }

  async saveSession(session: StoredSession): Promise<void> {
    this.assertUnlocked();
    this.session = session;
  }

  async deleteSession(): Promise<void> {
    this.assertUnlocked();
    this.session = null;
  }

  private assertUnlocked(): void {
    if (this.isLocked) throw new Error('The keychain is locked');
  }
}
